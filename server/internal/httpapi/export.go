package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"fmt"

	"voral/server/api"
	"voral/server/internal/export"
	"voral/server/internal/gpx"
)

func (h *handler) ExportRoute(ctx context.Context, request api.ExportRouteRequestObject) (api.ExportRouteResponseObject, error) {
	user := getUser(ctx)
	if err := user.RequirePremium(); err != nil {
		return nil, err
	}
	route, err := h.Library.GetRoute(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	course, err := export.BuildCourse(route, getLocale(ctx), float64(*request.Params.WarningDistanceM))
	if err != nil {
		return nil, err
	}
	format := cmp.Or(getOrZero(request.Params.Format), api.ExportFormatGpx)
	headers := api.ExportRoute200ResponseHeaders{
		ContentDisposition: fmt.Sprintf("attachment; filename=%q", export.BuildFileName(route.Name, string(format))),
	}
	body := &bytes.Buffer{}
	if format == api.ExportFormatGpx {
		return api.ExportRoute200ApplicationGpxXMLResponse{Body: body, Headers: headers}, gpx.Write(body, course)
	}
	now := h.Now()
	err = gpx.WriteTCX(body, course, gpx.Timing{
		StartAt:         *cmp.Or(route.GetPlannedStart(now), &now),
		EstimateElapsed: route.Analysis.Result.BuildSchedule().EstimateElapsed,
	})
	return api.ExportRoute200ApplicationVndGarminTcxXMLResponse{Body: body, Headers: headers}, err
}
