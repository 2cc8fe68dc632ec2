package analysisjob

import (
	"context"
	"errors"
	"log/slog"
	"sync"

	"github.com/jackc/pgx/v5"
)

const (
	// The payload on notificationChannel is a topic: queueTopic, or the id of a route whose progress changed.
	notificationChannel = "analysis_jobs"
	queueTopic          = "queue"
)

// hub passes notifications to this instance's subscribers. A signal carries no data: its receiver reads the database.
type hub struct {
	mutex  sync.Mutex
	topics map[chan struct{}]string
}

func (h *hub) subscribe(topic string) (signal <-chan struct{}, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.topics == nil {
		h.topics = map[chan struct{}]string{}
	}
	channel := make(chan struct{}, 1)
	h.topics[channel] = topic
	return channel, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.topics, channel)
	}
}

func (h *hub) publish(isAffected func(topic string) bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for channel, topic := range h.topics {
		if isAffected(topic) && len(channel) == 0 {
			channel <- struct{}{}
		}
	}
}

func (s *Service) relayNotifications(ctx context.Context) {
	for {
		err := s.receiveNotifications(ctx)
		if !s.waitForSignal(ctx, nil) {
			return
		}
		slog.Warn("reconnect for analysis notifications", "error", err)
	}
}

// receiveNotifications returns when its connection fails or ctx ends.
func (s *Service) receiveNotifications(ctx context.Context) (err error) {
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()
	if _, err := connection.Exec(ctx, `LISTEN `+notificationChannel); err != nil {
		return err
	}
	// Any topic may have changed while there was no connection.
	s.hub.publish(func(string) bool { return true })
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		s.hub.publish(func(topic string) bool { return topic == notification.Payload })
	}
}
