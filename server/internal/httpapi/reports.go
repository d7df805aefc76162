package httpapi

import "context"

func (h *handlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	report, err := h.Reports.CreateReport(ctx, getActor(ctx), *request.Body)
	return CreateReport201JSONResponse(report), err
}

func (h *handlers) ListReportedItems(ctx context.Context, request ListReportedItemsRequestObject) (ListReportedItemsResponseObject, error) {
	page, err := h.Reports.ListReportedItems(ctx, getActor(ctx), request.Params.Cursor)
	return ListReportedItems200JSONResponse(page), err
}

func (h *handlers) UpholdReport(ctx context.Context, request UpholdReportRequestObject) (UpholdReportResponseObject, error) {
	return UpholdReport204Response{}, h.Reports.UpholdReport(ctx, getActor(ctx), request.ID)
}

func (h *handlers) DismissReport(ctx context.Context, request DismissReportRequestObject) (DismissReportResponseObject, error) {
	return DismissReport204Response{}, h.Reports.DismissReport(ctx, getActor(ctx), request.ID)
}
