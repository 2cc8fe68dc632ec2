// Package mailbox is an SMTP server on loopback that keeps messages in memory.
package mailbox

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is a received email.
type Message struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailbox is a running SMTP server.
type Mailbox struct {
	// Port is the server's port on 127.0.0.1.
	Port   int
	server *smtp.Server
	output io.Writer

	mutex               sync.Mutex
	messagesByRecipient map[string][]Message
}

// Start listens on a free port. It prints each message's recipient and subject to output.
func Start(ctx context.Context, output io.Writer) (*Mailbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start mailbox: %w", err)
	}
	mailbox := &Mailbox{Port: listener.Addr().(*net.TCPAddr).Port, output: output, messagesByRecipient: map[string][]Message{}}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	go func() {
		if err := mailbox.server.Serve(listener); err != nil {
			slog.Error("mailbox stopped", "error", err)
		}
	}()
	return mailbox, nil
}

// Close stops the server.
func (m *Mailbox) Close() error {
	return m.server.Close()
}

// ListMessages returns the messages to recipient, newest first.
func (m *Mailbox) ListMessages(recipient string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Message{}, m.messagesByRecipient[strings.ToLower(recipient)]...)
}

func (m *Mailbox) storeMessage(recipient string, message Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messagesByRecipient[recipient] = append([]Message{message}, m.messagesByRecipient[recipient]...)
	_, err := fmt.Fprintf(m.output, "Mail to %s: %s\n", recipient, message.Subject)
	return err
}

// session implements smtp.Session for what the server sends: quoted-printable text to one recipient.
type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("read message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return fmt.Errorf("decode text: %w", err)
	}
	return s.mailbox.storeMessage(s.recipient, Message{Subject: subject, Text: string(text)})
}
