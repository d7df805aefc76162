package httpapi

import (
	"cmp"
	"context"

	"github.com/samber/lo"
	"gocloud.dev/blob"

	"nightpin.app/server/internal/photos"
)

const (
	// The file at a URL never changes. It is private so that no shared cache serves it once it is
	// hidden or deleted.
	imageCacheControl       = "private, max-age=604800, immutable"
	hiddenImageCacheControl = "private, no-store"
)

func (h *handlers) ListClubPhotos(ctx context.Context, request ListClubPhotosRequestObject) (ListClubPhotosResponseObject, error) {
	page, err := h.Photos.ListClubPhotos(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return ListClubPhotos200JSONResponse(page), err
}

func (h *handlers) ListOwnPhotos(ctx context.Context, request ListOwnPhotosRequestObject) (ListOwnPhotosResponseObject, error) {
	page, err := h.Photos.ListOwnPhotos(ctx, getActor(ctx), request.Params.Cursor)
	return ListOwnPhotos200JSONResponse(page), err
}

func (h *handlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	form, err := readMultipartForm(request.Body, "file", "clubId", "caption")
	if err != nil {
		return nil, err
	}
	content, fileErr := form.getFile("file")
	clubID, clubIDErr := form.getUUID("clubId")
	caption, captionErr := form.getOptionalText("caption")
	if err := cmp.Or(fileErr, clubIDErr, captionErr); err != nil {
		return nil, err
	}
	photo, err := h.Photos.UploadPhoto(ctx, getActor(ctx), photos.Upload{
		ClubID: clubID, Caption: caption, Content: content, IdempotencyKey: lo.FromPtr(request.Params.IdempotencyKey),
	})
	return UploadPhoto201JSONResponse(photo), err
}

func (h *handlers) DeletePhoto(ctx context.Context, request DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	return DeletePhoto204Response{}, h.Photos.DeletePhoto(ctx, getActor(ctx), request.ID)
}

func (h *handlers) GetPhotoFile(ctx context.Context, request GetPhotoFileRequestObject) (GetPhotoFileResponseObject, error) {
	file, err := h.Photos.OpenPhotoFile(ctx, getActor(ctx), request.ID, request.Size)
	if err != nil {
		return nil, err
	}
	cacheControl := imageCacheControl
	if file.IsHidden {
		cacheControl = hiddenImageCacheControl
	}
	return GetPhotoFile200ImageJPEGResponse{newJPEGResponse(file.Reader, cacheControl)}, nil
}

// newJPEGResponse returns a response that closes reader once it is sent.
func newJPEGResponse(reader *blob.Reader, cacheControl string) JPEGImageJPEGResponse {
	return JPEGImageJPEGResponse{Body: reader, ContentLength: reader.Size(), Headers: JPEGResponseHeaders{CacheControl: cacheControl}}
}
