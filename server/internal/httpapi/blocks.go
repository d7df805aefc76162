package httpapi

import "context"

func (h *handlers) ListBlocks(ctx context.Context, request ListBlocksRequestObject) (ListBlocksResponseObject, error) {
	page, err := h.Blocks.ListBlocks(ctx, getActor(ctx), request.Params.Cursor)
	return ListBlocks200JSONResponse(page), err
}

func (h *handlers) AddBlock(ctx context.Context, request AddBlockRequestObject) (AddBlockResponseObject, error) {
	return AddBlock204Response{}, h.Blocks.AddBlock(ctx, getActor(ctx), request.Body.UserID)
}

func (h *handlers) RemoveBlock(ctx context.Context, request RemoveBlockRequestObject) (RemoveBlockResponseObject, error) {
	return RemoveBlock204Response{}, h.Blocks.RemoveBlock(ctx, getActor(ctx), request.UserID)
}
