// Package mail sends plain-text email over SMTP.
package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"net/smtp"
	"strconv"
	"time"

	"github.com/jordan-wright/email"
)

const sendTimeout = 10 * time.Second

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers email.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is a Sender that opens one connection for each message.
type SMTPSender struct {
	config    Config
	tlsConfig *tls.Config
}

// NewSMTPSender returns a sender for a valid config.
func NewSMTPSender(config Config) *SMTPSender {
	return &SMTPSender{config: config, tlsConfig: &tls.Config{ServerName: config.Host}}
}

// Send returns once the server has accepted message. Unlike smtp.SendMail, it has a timeout and never falls back to an
// unencrypted connection.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	address := net.JoinHostPort(s.config.Host, strconv.Itoa(int(s.config.Port)))
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// net/smtp takes no context. Closing the connection interrupts it on a timeout, and also runs on return.
	context.AfterFunc(ctx, func() { connection.Close() })

	client, err := s.openSession(connection)
	if err != nil {
		return fmt.Errorf("open SMTP session with %s: %w", address, cmp.Or(ctx.Err(), err))
	}
	if err := s.transmitMessage(client, message); err != nil {
		return fmt.Errorf("send message through %s: %w", address, cmp.Or(ctx.Err(), err))
	}
	return nil
}

func (s *SMTPSender) openSession(connection net.Conn) (*smtp.Client, error) {
	if s.config.Security == SecurityTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.config.Host)
	if err != nil {
		return nil, err
	}
	if s.config.Security == SecurityStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("start TLS: %w", err)
		}
	}
	if s.config.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.config.Host)); err != nil {
			return nil, fmt.Errorf("authenticate: %w", err)
		}
	}
	return client, nil
}

func (s *SMTPSender) transmitMessage(client *smtp.Client, message Message) error {
	sender, err := s.config.parseSender()
	if err != nil {
		return err
	}
	draft := email.Email{From: s.config.From, To: []string{message.To}, Subject: message.Subject, Text: []byte(message.Text)}
	content, err := draft.Bytes()
	if err != nil {
		return fmt.Errorf("encode message: %w", err)
	}
	if err := client.Mail(sender.Address); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := client.Rcpt(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("start data: %w", err)
	}
	if _, err := writer.Write(content); err != nil {
		return fmt.Errorf("write data: %w", err)
	}
	if err := writer.Close(); err != nil {
		return fmt.Errorf("end data: %w", err)
	}
	if err := client.Quit(); err != nil {
		// The server has accepted the message, so the delivery has not failed.
		slog.Warn("end SMTP session", "error", err)
	}
	return nil
}
