package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/community"
	"voral/server/internal/page"
)

func (h *handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Community.CreateReport(ctx, community.Report{
		ReporterID: getUser(ctx).ID,
		TargetType: community.TargetType(request.Body.TargetType),
		TargetID:   request.Body.TargetID,
		Reason:     string(request.Body.Reason),
	})
}

func (h *handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	flagged, err := h.Community.ListFlaggedItems(ctx, getUser(ctx), page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListReports200JSONResponse{Items: mapSlice(flagged.Items, mapFlaggedItem), NextCursor: flagged.NextCursor}, err
}

func (h *handler) DecideReport(ctx context.Context, request api.DecideReportRequestObject) (api.DecideReportResponseObject, error) {
	return api.DecideReport204Response{}, h.Community.DecideReports(ctx, getUser(ctx), request.ID, community.Decision(request.Body.Decision))
}

func (h *handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	notifications, err := h.Community.ListNotifications(ctx, getUser(ctx).ID,
		page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListNotifications200JSONResponse{Items: mapSlice(notifications.Items, mapNotification), NextCursor: notifications.NextCursor}, err
}

func (h *handler) DeleteNotification(ctx context.Context, request api.DeleteNotificationRequestObject) (api.DeleteNotificationResponseObject, error) {
	return api.DeleteNotification204Response{}, h.Community.DeleteNotification(ctx, getUser(ctx).ID, request.ID)
}

func mapFlaggedItem(item community.FlaggedItem) api.Report {
	return api.Report{
		ID:          item.TargetID,
		TargetType:  api.ReportTargetType(item.TargetType),
		Route:       api.RouteReference{ID: item.RouteID, Name: item.RouteName},
		Outlines:    item.Outlines,
		Text:        item.Text,
		Author:      mapRiderReference(item.Author),
		ReportCount: item.ReportCount,
		Reasons:     mapStrings[api.ReportReason](item.Reasons),
		Hidden:      item.IsHidden,
		CreatedAt:   item.FirstReportedAt,
	}
}

func mapNotification(notification community.Notification) api.Notification {
	return api.Notification{
		ID:         notification.ID,
		TargetType: api.ReportTargetType(notification.TargetType),
		RouteName:  notification.RouteName,
		Text:       notification.Text,
		CreatedAt:  notification.CreatedAt,
	}
}
