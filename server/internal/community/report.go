package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/page"
)

// ErrSelfReport reports a report by the item's author.
var ErrSelfReport = apperror.New(apperror.Forbidden, "self_report")

// TargetType is the kind of item that a report or a notification concerns.
type TargetType string

// Target types.
const (
	TargetComment TargetType = "comment"
	TargetRoute   TargetType = "route"
)

// Report flags a comment or a public copy. Reason is a value of the API's ReportReason enumeration.
type Report struct {
	ReporterID uuid.UUID
	TargetType TargetType
	TargetID   uuid.UUID
	Reason     string
}

// FlaggedItem is a comment or a public copy with its open reports.
type FlaggedItem struct {
	TargetID   uuid.UUID
	TargetType TargetType
	RouteID    uuid.UUID
	RouteName  string
	Outlines   []string
	// Text is the comment, or the description of the route.
	Text string
	// Author is nil once the account is deleted.
	Author      *RiderReference
	ReportCount int
	Reasons     []string
	// IsHidden is true for a comment that its reports hide until the decision.
	IsHidden        bool
	FirstReportedAt time.Time
}

func (i FlaggedItem) getTimeKey() timeKey {
	return timeKey{i.FirstReportedAt, i.TargetID}
}

// reportTarget is a comment or a public copy that no moderator has hidden.
type reportTarget struct {
	Type      TargetType
	RouteID   uuid.UUID
	RouteName string
	// CommentID is nil and CommentText is empty for a route.
	CommentID   *uuid.UUID
	CommentText string
	// AuthorID is not valid once the account is deleted.
	AuthorID uuid.NullUUID
}

// CreateReport stores a rider's first report of an item and ignores later ones, even after a dismissal. It disregards
// blocks, so that an author cannot prevent a report by blocking.
func (s *Service) CreateReport(ctx context.Context, report Report) error {
	return s.runOnReportTarget(ctx, report.ReporterID, report.TargetID, func(tx pgx.Tx, target reportTarget) error {
		if target.Type != report.TargetType {
			return apperror.ErrNotFound
		}
		if target.AuthorID.UUID == report.ReporterID {
			return ErrSelfReport
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO reports (route_id, comment_id, reporter_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT DO NOTHING`, target.RouteID, target.CommentID, report.ReporterID, report.Reason, s.Now())
		if err != nil {
			return fmt.Errorf("report %s id=%s: %w", target.Type, report.TargetID, err)
		}
		return nil
	})
}

// ListFlaggedItems returns the items that await a decision, oldest first, whatever the moderator's blocks.
func (s *Service) ListFlaggedItems(ctx context.Context, moderator account.User, request page.Request) (page.Page[FlaggedItem], error) {
	if err := moderator.RequireModerator(); err != nil {
		return page.Page[FlaggedItem]{}, err
	}
	return queryPage[FlaggedItem](ctx, s.Pool, request, `
		SELECT target_id, CASE WHEN c.id IS NULL THEN 'route' ELSE 'comment' END AS target_type,
			r.id AS route_id, r.name AS route_name, t.outlines, coalesce(c.text, p.description) AS text,
			(SELECT `+riderReferenceJSON+` FROM users u WHERE u.id = CASE WHEN c.id IS NULL THEN r.owner_id ELSE c.user_id END) AS author,
			report_count, reasons, c.id IS NOT NULL AND report_count >= `+hidingReportCount+` AS is_hidden, first_reported_at
		FROM (
			SELECT target_id, route_id, count(*) AS report_count, array_agg(DISTINCT reason) AS reasons, min(created_at) AS first_reported_at
			FROM reports WHERE decision IS NULL GROUP BY target_id, route_id) flagged
		JOIN publications p USING (route_id)
		JOIN routes r ON r.id = p.route_id
		JOIN route_tracks t ON t.id = r.track_id
		LEFT JOIN comments c ON c.id = target_id
		WHERE NOT p.is_hidden AND (@isFirstPage OR (first_reported_at, target_id) > (@lastCreatedAt, @lastID))
		ORDER BY first_reported_at, target_id LIMIT @limit`, pgx.NamedArgs{})
}

// runOnReportTarget runs operation while targetID is not hidden, under the locks of userID and the item's author.
func (s *Service) runOnReportTarget(ctx context.Context, userID, targetID uuid.UUID, operation func(pgx.Tx, reportTarget) error) error {
	target, err := findReportTarget(ctx, s.Pool, targetID)
	if err != nil {
		return err
	}
	return s.runLocked(ctx, userID, target.AuthorID.UUID, func(tx pgx.Tx) error {
		if target, err = findReportTarget(ctx, tx, targetID); err != nil {
			return err
		}
		return operation(tx, target)
	})
}

func findReportTarget(ctx context.Context, querier database.Querier, targetID uuid.UUID) (reportTarget, error) {
	target, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[reportTarget], `
		SELECT target.*, r.name AS route_name FROM (
			SELECT 'comment', route_id, id, text, user_id FROM comments WHERE id = $1 AND NOT is_hidden
			UNION ALL SELECT 'route', id, NULL, '', owner_id FROM routes WHERE id = $1
		) AS target(type, route_id, comment_id, comment_text, author_id)
		JOIN publications p USING (route_id)
		JOIN routes r ON r.id = p.route_id
		WHERE NOT p.is_hidden`, targetID)
	if err != nil {
		return reportTarget{}, fmt.Errorf("find report target id=%s: %w", targetID, database.MapNoRows(err))
	}
	return target, nil
}
