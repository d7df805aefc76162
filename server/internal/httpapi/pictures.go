package httpapi

import "context"

func (h *handlers) SavePicture(ctx context.Context, request SavePictureRequestObject) (SavePictureResponseObject, error) {
	form, err := readMultipartForm(request.Body, "file")
	if err != nil {
		return nil, err
	}
	content, err := form.getFile("file")
	if err != nil {
		return nil, err
	}
	actor := getActor(ctx)
	if err := h.Pictures.SavePicture(ctx, actor, content); err != nil {
		return nil, err
	}
	user, err := h.Users.GetUser(ctx, actor)
	return SavePicture200JSONResponse{CurrentUserJSONResponse(user)}, err
}

func (h *handlers) DeletePicture(ctx context.Context, _ DeletePictureRequestObject) (DeletePictureResponseObject, error) {
	actor := getActor(ctx)
	if err := h.Pictures.DeletePicture(ctx, actor); err != nil {
		return nil, err
	}
	user, err := h.Users.GetUser(ctx, actor)
	return DeletePicture200JSONResponse{CurrentUserJSONResponse(user)}, err
}

func (h *handlers) GetPictureFile(ctx context.Context, request GetPictureFileRequestObject) (GetPictureFileResponseObject, error) {
	reader, err := h.Pictures.OpenPictureFile(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetPictureFile200ImageJPEGResponse{newJPEGResponse(reader, imageCacheControl)}, nil
}
