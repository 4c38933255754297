package mail_test

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"foyer/internal/mail"
)

// envelope is what the server knows about one accepted message.
type envelope struct {
	from, to, username, content string
	isEncrypted                 bool
}

// smtpServer is a loopback server. It refuses the recipients of recipientErrors.
type smtpServer struct {
	config    mail.SMTPConfig
	password  string
	envelopes chan envelope
}

var recipientErrors = map[string]error{
	"unknown@foyer.test": &smtp.SMTPError{Code: 550, Message: "unknown@foyer.test does not exist"},
	"busy@foyer.test":    &smtp.SMTPError{Code: 451, Message: "busy@foyer.test is greylisted"},
}

func startSMTPServer(t *testing.T, tlsMode string) *smtpServer {
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	backend := &smtpServer{password: uuid.NewString(), envelopes: make(chan envelope, 1), config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Foyer <foyer@foyer.test>", TLSMode: tlsMode,
		CACertificates: string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})),
	}}
	server := smtp.NewServer(backend)
	if tlsMode != "none" {
		server.TLSConfig = tlsConfig
		backend.config.Username, backend.config.Password = "foyer", backend.password
	}
	if tlsMode == "implicit" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return backend
}

func (s *smtpServer) sendMessage(t *testing.T, message mail.Message) error {
	sender, err := mail.NewSMTPSender(s.config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func (s *smtpServer) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	_, isEncrypted := connection.TLSConnectionState()
	return &smtpSession{server: s, envelope: envelope{isEncrypted: isEncrypted}}, nil
}

type smtpSession struct {
	envelope
	server *smtpServer
}

func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != s.server.password {
			return smtp.ErrAuthFailed
		}
		s.username = username
		return nil
	}), nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	s.from = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.to = to
	return recipientErrors[to]
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.content = string(content)
	s.server.envelopes <- s.envelope
	return err
}

func (*smtpSession) Reset() {}

func (*smtpSession) Logout() error { return nil }
