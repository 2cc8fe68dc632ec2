package mail

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
)

// Security is the way in which an SMTP connection is encrypted.
type Security string

// Values of SMTP_SECURITY.
const (
	SecurityStartTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// Config names the SMTP server and the sender.
type Config struct {
	Host     string   `env:"SMTP_HOST,notEmpty"`
	Port     uint16   `env:"SMTP_PORT" envDefault:"587"`
	Security Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string   `env:"SMTP_USERNAME"`
	Password string   `env:"SMTP_PASSWORD"`
	From     string   `env:"MAIL_FROM,notEmpty"`
}

// Validate returns an error that names the first invalid variable.
func (c Config) Validate() error {
	if !slices.Contains([]Security{SecurityStartTLS, SecurityTLS, SecurityNone}, c.Security) {
		return fmt.Errorf("SMTP_SECURITY=%q must be starttls, tls or none", c.Security)
	}
	if (c.Username == "") != (c.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	_, err := c.parseSender()
	return err
}

func (c Config) parseSender() (*mail.Address, error) {
	sender, err := mail.ParseAddress(c.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM=%q must be an email address: %w", c.From, err)
	}
	return sender, nil
}
