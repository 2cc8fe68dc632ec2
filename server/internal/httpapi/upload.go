package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/url"

	"github.com/google/uuid"

	"voral/server/api"
	"voral/server/internal/apperror"
	"voral/server/internal/gpx"
)

const (
	fileFieldName = "file"
	maxFieldBytes = 1024
	maxFieldCount = 16
)

// upload is a parsed multipart form with a GPX file.
type upload struct {
	File gpx.File
	// Name is the rider's, else the file's. It is never empty.
	Name     string
	Source   api.RouteSource
	BikeType api.BikeType
	ListID   *uuid.UUID
}

// readRouteUpload is readUpload for a form that requires a bike type.
func readRouteUpload(ctx context.Context, form *multipart.Reader) (upload, error) {
	result, err := readUpload(ctx, form)
	if err == nil && !result.BikeType.Valid() {
		return upload{}, fmt.Errorf("%w: bikeType=%q", apperror.ErrInvalidRequest, result.BikeType)
	}
	return result, err
}

// readUpload streams a form whose parts come in any order.
func readUpload(ctx context.Context, form *multipart.Reader) (upload, error) {
	file, fields, err := readParts(form)
	if err != nil {
		return upload{}, classifyUploadError(err)
	}
	result := upload{
		File:     file,
		Name:     chooseRouteName(ctx, fields["name"], file),
		Source:   api.RouteSourceGpx,
		BikeType: api.BikeType(fields["bikeType"]),
	}
	if file.IsWikiloc {
		result.Source = api.RouteSourceWikiloc
	}
	if fields["listId"] != "" {
		listID, err := uuid.Parse(fields["listId"])
		if err != nil {
			return upload{}, fmt.Errorf("%w: listId: %w", apperror.ErrInvalidRequest, err)
		}
		result.ListID = &listID
	}
	return result, nil
}

func readParts(form *multipart.Reader) (file gpx.File, fields map[string]string, err error) {
	fields = map[string]string{}
	fileErr := fmt.Errorf("form has no part named %q", fileFieldName)
	for range maxFieldCount {
		// NextPart also discards the rest of a rejected file. A phone that is still sending would otherwise see a
		// broken connection instead of the rejection.
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return file, fields, fileErr
		}
		if err != nil {
			return gpx.File{}, nil, err
		}
		if part.FormName() == fileFieldName {
			file, fileErr = gpx.Read(part, decodeFileName(part.FileName()))
			continue
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
		if err != nil {
			return gpx.File{}, nil, err
		}
		fields[part.FormName()] = string(value)
	}
	return gpx.File{}, nil, fmt.Errorf("form has %d or more parts", maxFieldCount)
}

// decodeFileName reverses the percent-encoding of React Native's FormData.
func decodeFileName(fileName string) string {
	if decoded, err := url.PathUnescape(fileName); err == nil {
		return decoded
	}
	return fileName
}

func classifyUploadError(err error) error {
	if isBodyTooLarge(err) {
		return gpx.ErrTooLarge
	}
	if _, isRejection := errors.AsType[*apperror.Error](err); isRejection {
		return err
	}
	return fmt.Errorf("%w: read upload: %w", apperror.ErrInvalidRequest, err)
}

func chooseRouteName(ctx context.Context, requestedName string, file gpx.File) string {
	return cmp.Or(gpx.CleanName(requestedName), file.Name, getLocale(ctx).Translate("import.default_name", nil))
}
