package httpapi

import (
	"context"

	"github.com/samber/lo"
)

func (h *handlers) ListFeed(ctx context.Context, request ListFeedRequestObject) (ListFeedResponseObject, error) {
	page, err := h.Events.ListFeed(ctx, getActor(ctx), request.Params)
	return ListFeed200JSONResponse(page), err
}

func (h *handlers) ListClubEvents(ctx context.Context, request ListClubEventsRequestObject) (ListClubEventsResponseObject, error) {
	page, err := h.Events.ListClubEvents(ctx, getActor(ctx), request.ID, request.Params)
	return ListClubEvents200JSONResponse(page), err
}

func (h *handlers) CreateEvents(ctx context.Context, request CreateEventsRequestObject) (CreateEventsResponseObject, error) {
	events, err := h.Events.CreateEvents(ctx, getActor(ctx), request.ID, *request.Body)
	return CreateEvents201JSONResponse(events), err
}

func (h *handlers) UpdateEvent(ctx context.Context, request UpdateEventRequestObject) (UpdateEventResponseObject, error) {
	event, err := h.Events.UpdateEvent(ctx, getActor(ctx), request.ID, *request.Body, lo.FromPtr(request.Params.IncludeLaterWeeks))
	return UpdateEvent200JSONResponse(event), err
}

func (h *handlers) DeleteEvent(ctx context.Context, request DeleteEventRequestObject) (DeleteEventResponseObject, error) {
	return DeleteEvent204Response{}, h.Events.DeleteEvent(ctx, getActor(ctx), request.ID, lo.FromPtr(request.Params.IncludeLaterWeeks))
}
