package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/analysis"
	"voral/server/internal/analysisjob"
	"voral/server/internal/hazardtext"
	"voral/server/internal/library"
	"voral/server/internal/page"
)

func (h *handler) AnalyseRoute(ctx context.Context, request api.AnalyseRouteRequestObject) (api.AnalyseRouteResponseObject, error) {
	body := getOrZero(request.Body)
	progress, err := h.AnalysisJobs.RequestAnalysis(ctx, getUser(ctx), analysisjob.Request{
		RouteID:        request.ID,
		StartAt:        body.StartAt,
		BikeType:       analysis.BikeType(getOrZero(body.BikeType)),
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	return api.AnalyseRoute202JSONResponse(mapProgress(progress)), err
}

func (h *handler) GetAnalysis(ctx context.Context, request api.GetAnalysisRequestObject) (api.GetAnalysisResponseObject, error) {
	detail, err := h.Library.GetRouteAtAnalysis(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetAnalysis200JSONResponse(h.mapRoute(ctx, detail)), nil
}

func (h *handler) ListAnalyses(ctx context.Context, request api.ListAnalysesRequestObject) (api.ListAnalysesResponseObject, error) {
	history, err := h.Library.ListHistory(ctx, getUser(ctx).ID, page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListAnalyses200JSONResponse(mapHistory(getReader(ctx), history)), err
}

func (h *handler) ListRouteAnalyses(ctx context.Context, request api.ListRouteAnalysesRequestObject) (api.ListRouteAnalysesResponseObject, error) {
	pageRequest := page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit}
	history, err := h.Library.ListRouteHistory(ctx, getUser(ctx).ID, request.ID, pageRequest)
	return api.ListRouteAnalyses200JSONResponse(mapHistory(getReader(ctx), history)), err
}

func mapHistory(reader hazardtext.Reader, history page.Page[library.HistoryEntry]) api.HistoryPage {
	return api.HistoryPage{
		NextCursor: history.NextCursor,
		Items: mapSlice(history.Items, func(entry library.HistoryEntry) api.HistoryEntry {
			return api.HistoryEntry{
				AnalysisSummary: mapAnalysisSummary(reader, entry.Summary),
				RouteName:       entry.RouteName,
				DistanceM:       roundMetres(entry.Summary.DistanceM),
				IsCurrent:       entry.IsCurrent,
			}
		}),
	}
}
