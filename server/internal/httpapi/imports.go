package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/elevation"
	"voral/server/internal/gpx"
	"voral/server/internal/track"
)

func (h *handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	upload, err := readUpload(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	preview, err := h.buildImportPreview(ctx, upload.File, upload.Source)
	return api.PreviewImport200JSONResponse(preview), err
}

func (h *handler) buildImportPreview(ctx context.Context, file gpx.File, source api.RouteSource) (api.ImportPreview, error) {
	profile, err := elevation.BuildProfile(file.Track, h.Terrain, nil)
	if err != nil {
		return api.ImportPreview{}, err
	}
	duplicate, err := h.Library.FindDuplicate(ctx, getUser(ctx).ID, file.Track)
	if err != nil {
		return api.ImportPreview{}, err
	}
	return api.ImportPreview{
		Name:           chooseRouteName(ctx, "", file),
		Source:         source,
		DistanceM:      roundMetres(file.Track.LengthM()),
		GainM:          profile.GainM(),
		Outlines:       file.Track.EncodeOutlines(track.OutlineVertexCount),
		WikilocTrailID: omitZero(file.WikilocTrailID),
		Duplicate:      (*api.RouteReference)(duplicate),
	}, nil
}
