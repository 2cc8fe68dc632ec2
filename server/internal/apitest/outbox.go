package apitest

import (
	"context"
	"sync"

	"voral/server/internal/mail"
)

// Outbox is a mail.Sender that keeps each recipient's last message in memory.
type Outbox struct {
	// SendError makes Send fail while it is set.
	SendError          error
	messageByRecipient sync.Map
}

// Send implements mail.Sender.
func (o *Outbox) Send(_ context.Context, message mail.Message) error {
	if o.SendError == nil {
		o.messageByRecipient.Store(message.To, message)
	}
	return o.SendError
}

// GetLastMessage returns the last message to recipient, or the zero value.
func (o *Outbox) GetLastMessage(recipient string) mail.Message {
	if message, exists := o.messageByRecipient.Load(recipient); exists {
		return message.(mail.Message)
	}
	return mail.Message{}
}
