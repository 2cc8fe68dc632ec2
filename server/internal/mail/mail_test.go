package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testMessage = Message{To: "anna@example.test", Subject: "És el teu codi", Text: "Bona ruta"}

// recordingSession is an SMTP session that requires a password and keeps the content of each message.
type recordingSession struct {
	contents chan string
}

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (recordingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != "password" {
			return errors.New("incorrect password")
		}
		return nil
	}), nil
}

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.contents <- string(content)
	return err
}

// listenForSender opens a loopback port and returns a sender that connects to it.
func listenForSender(t *testing.T, security Security) (net.Listener, *SMTPSender) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener, NewSMTPSender(Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).AddrPort().Port(), Security: security,
		Username: "voral", Password: "password", From: "Voral <no-reply@example.test>",
	})
}

// startSMTPServer returns a sender that trusts the server's certificate, and the messages that the server receives.
func startSMTPServer(t *testing.T, security Security) (*SMTPSender, <-chan string) {
	listener, sender := listenForSender(t, security)
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	sender.tlsConfig.RootCAs = x509.NewCertPool()
	sender.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())

	session := recordingSession{contents: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.ErrorLog = log.New(io.Discard, "", 0)
	switch security {
	case SecurityStartTLS:
		server.TLSConfig = certificateSource.TLS
	case SecurityTLS:
		listener = tls.NewListener(listener, certificateSource.TLS)
	case SecurityNone:
		server.AllowInsecureAuth = true
	}
	serveResult := make(chan error)
	go func() { serveResult <- server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(server.Close(), <-serveResult)) })
	return sender, session.contents
}

func TestSendDeliversMessage(t *testing.T) {
	for _, security := range []Security{SecurityStartTLS, SecurityTLS, SecurityNone} {
		t.Run(string(security), func(t *testing.T) {
			sender, contents := startSMTPServer(t, security)

			require.NoError(t, sender.Send(t.Context(), testMessage))

			assert.Contains(t, <-contents, "Subject: =?UTF-8?q?=C3=89s_el_teu_codi?=\r\n")
		})
	}
}

func TestSendDoesNotFallBackToPlainText(t *testing.T) {
	sender, _ := startSMTPServer(t, SecurityNone)
	sender.config.Security = SecurityStartTLS

	assert.ErrorContains(t, sender.Send(t.Context(), testMessage), "start TLS")
}

func TestSendRejectsUntrustedCertificate(t *testing.T) {
	sender, _ := startSMTPServer(t, SecurityStartTLS)
	sender.tlsConfig.RootCAs = x509.NewCertPool()

	assert.ErrorAs(t, sender.Send(t.Context(), testMessage), &x509.UnknownAuthorityError{})
}

func TestSendReportsIncorrectPassword(t *testing.T) {
	sender, _ := startSMTPServer(t, SecurityStartTLS)
	sender.config.Password = "another"

	assert.ErrorContains(t, sender.Send(t.Context(), testMessage), "authenticate")
}

func TestSendEncodesLineBreakInSubject(t *testing.T) {
	sender, contents := startSMTPServer(t, SecurityNone)

	require.NoError(t, sender.Send(t.Context(), Message{To: "anna@example.test", Subject: "Code\r\nBcc: pau@example.test"}))

	assert.NotContains(t, <-contents, "\nBcc:")
}

func TestSendRejectsLineBreakInRecipient(t *testing.T) {
	sender, contents := startSMTPServer(t, SecurityNone)

	require.Error(t, sender.Send(t.Context(), Message{To: "anna@example.test\r\nBcc: pau@example.test"}))

	assert.Empty(t, contents)
}

func TestSendAbandonsUnresponsiveServerAtDeadline(t *testing.T) {
	listener, sender := listenForSender(t, SecurityNone)
	defer listener.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, sender.Send(ctx, testMessage), context.DeadlineExceeded)
}
