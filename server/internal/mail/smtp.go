package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	gomail "github.com/wneessen/go-mail"
	"golang.org/x/sync/semaphore"
)

// Mail hosts refuse a client that opens many connections at once.
const maxConnections = 4

// SMTPConfig holds the operator's SMTP_* variables.
type SMTPConfig struct {
	Host string `env:"HOST,notEmpty"`
	// Port defaults to the usual port of TLSMode.
	Port     int    `env:"PORT"`
	From     string `env:"FROM,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	TLSMode  string `env:"TLS" envDefault:"starttls"`
	// CACertificates replaces the system's root certificates. It is in PEM format.
	CACertificates string `env:"CA_FILE,file"`
}

var tlsModes = map[string]struct {
	defaultPort int
	option      gomail.Option
}{
	"starttls": {gomail.DefaultPortTLS, gomail.WithTLSPolicy(gomail.TLSMandatory)},
	"implicit": {gomail.DefaultPortSSL, gomail.WithSSL()},
	"none":     {gomail.DefaultPort, gomail.WithTLSPolicy(gomail.NoTLS)},
}

// SMTPSender sends each message over its own connection.
type SMTPSender struct {
	client      *gomail.Client
	from        *netmail.Address
	connections *semaphore.Weighted
}

// NewSMTPSender checks config without connecting. Its error names the invalid variable.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options, err := createClientOptions(config)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: from, connections: semaphore.NewWeighted(maxConnections)}, nil
}

func createClientOptions(config SMTPConfig) ([]gomail.Option, error) {
	mode, isKnownMode := tlsModes[config.TLSMode]
	switch {
	case !isKnownMode:
		return nil, fmt.Errorf("SMTP_TLS is %q; expected starttls, implicit or none", config.TLSMode)
	case (config.Username == "") != (config.Password == ""):
		return nil, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	case config.Username != "" && config.TLSMode == "none":
		return nil, errors.New("SMTP_USERNAME requires SMTP_TLS to be starttls or implicit")
	}

	options := []gomail.Option{mode.option, gomail.WithPort(cmp.Or(config.Port, mode.defaultPort))}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if config.CACertificates != "" {
		roots := x509.NewCertPool()
		if !roots.AppendCertsFromPEM([]byte(config.CACertificates)) {
			return nil, errors.New("SMTP_CA_FILE contains no certificate in PEM format")
		}
		options = append(options, gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: roots, MinVersion: tls.VersionTLS12}))
	}
	return options, nil
}

// Send delivers message as plain text. Its errors are logged, so they omit the recipient's address.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if outgoing.To(message.To) != nil {
		return ErrRecipientRejected
	}
	outgoing.FromMailAddress(s.from)
	outgoing.Subject(sanitizeSubject(message.Subject))
	outgoing.SetGenHeader("Auto-Submitted", "auto-generated")
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	if err := s.connections.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.connections.Release(1)
	// An error after the host has accepted the message must not cause a second copy.
	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil && !outgoing.IsDelivered() {
		return redactError(err)
	}
	return nil
}

// sanitizeSubject returns one line in which a mail client finds no RFC 2047 encoded word.
func sanitizeSubject(subject string) string {
	return strings.ReplaceAll(strings.Join(strings.Fields(subject), " "), "=?", "= ?")
}

func redactError(err error) error {
	refusal, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	const firstPermanentCode = 500
	if refusal.Reason == gomail.ErrSMTPRcptTo && refusal.ErrorCode() >= firstPermanentCode {
		return fmt.Errorf("%w: SMTP reply %d", ErrRecipientRejected, refusal.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP reply %d", refusal.Reason, refusal.ErrorCode())
}
