package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/community"
	"voral/server/internal/page"
)

func (h *handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	comments, err := h.Community.ListComments(ctx, getUser(ctx).ID, request.ID,
		page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListComments200JSONResponse{Items: mapSlice(comments.Items, mapComment), NextCursor: comments.NextCursor}, err
}

func (h *handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	comment, xpAwarded, err := h.Community.CreateComment(ctx, getUser(ctx).ID, request.Body.RouteID, request.Body.Text, request.Params.IdempotencyKey)
	return api.CreateComment201JSONResponse{Comment: mapComment(comment), XpAwarded: xpAwarded}, err
}

func (h *handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, h.Community.DeleteComment(ctx, getUser(ctx).ID, request.ID)
}

func mapComment(comment community.Comment) api.Comment {
	return api.Comment{
		ID: comment.ID, RouteID: comment.RouteID, Text: comment.Text, CreatedAt: comment.CreatedAt, Author: mapRiderReference(comment.Author),
	}
}
