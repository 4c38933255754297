package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/mail"
)

var noticeMessage = mail.Message{To: "maria@foyer.test", Subject: "New notice", Body: "Water shut off"}

// receiveMessage sends message and returns it as a mail client would parse it.
func receiveMessage(t *testing.T, message mail.Message) (header netmail.Header, subject, body string) {
	server := startSMTPServer(t, "none")
	require.NoError(t, server.sendMessage(t, message))
	parsed, err := netmail.ReadMessage(strings.NewReader((<-server.envelopes).content))
	require.NoError(t, err)
	subject = lo.Must(new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject")))
	return parsed.Header, subject, strings.TrimSpace(string(lo.Must(io.ReadAll(quotedprintable.NewReader(parsed.Body)))))
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "implicit"} {
		t.Run(tlsMode, func(t *testing.T) {
			server := startSMTPServer(t, tlsMode)

			require.NoError(t, server.sendMessage(t, noticeMessage))

			actual := <-server.envelopes
			actual.content = ""
			assert.Equal(t, envelope{from: "foyer@foyer.test", to: "maria@foyer.test", username: "foyer", isEncrypted: true}, actual)
		})
	}
}

func TestSendRefusesHostWithoutSTARTTLS(t *testing.T) {
	server := startSMTPServer(t, "none")
	server.config.TLSMode = "starttls"

	assert.ErrorContains(t, server.sendMessage(t, noticeMessage), "STARTTLS")
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	server := startSMTPServer(t, "starttls")
	server.config.CACertificates = ""

	assert.ErrorContains(t, server.sendMessage(t, noticeMessage), "certificate")
}

func TestSendReportsWrongPassword(t *testing.T) {
	server := startSMTPServer(t, "starttls")
	server.config.Password += "x"

	assert.ErrorContains(t, server.sendMessage(t, noticeMessage), "535")
}

func TestOnlyPermanentRefusalIsRecipientRejection(t *testing.T) {
	server := startSMTPServer(t, "none")

	require.ErrorIs(t, server.sendMessage(t, mail.Message{To: "unknown@foyer.test"}), mail.ErrRecipientRejected)

	err := server.sendMessage(t, mail.Message{To: "busy@foyer.test"})
	require.ErrorContains(t, err, "451")
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestSendErrorOmitsRecipientAddress(t *testing.T) {
	server := startSMTPServer(t, "none")

	for address := range recipientErrors {
		assert.NotContains(t, server.sendMessage(t, mail.Message{To: address}).Error(), address)
	}
}

func TestBodyStaysPlainText(t *testing.T) {
	const expected = "<b>Tür</b> 🏠\r\n.\r\nSecond line"

	header, _, actual := receiveMessage(t, mail.Message{To: "maria@foyer.test", Body: expected})

	assert.Equal(t, "text/plain; charset=UTF-8", header.Get("Content-Type"))
	assert.Equal(t, expected, actual)
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	header, subject, _ := receiveMessage(t, mail.Message{To: "maria@foyer.test", Subject: "Tür\r\nBcc: other@foyer.test"})

	assert.Equal(t, "Tür Bcc: other@foyer.test", subject)
	assert.Empty(t, header.Get("Bcc"))
}

func TestEncodedWordInSubjectIsNotDecoded(t *testing.T) {
	_, subject, _ := receiveMessage(t, mail.Message{To: "maria@foyer.test", Subject: "=?UTF-8?q?hidden?="})

	assert.Contains(t, subject, "?UTF-8?q?hidden?=")
}
