// Package decisions records which moderator decided what, and when.
package decisions

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/usertext"
)

// Action is what a moderator did.
type Action string

// The values of decisions.action.
const (
	ApproveClub   Action = "approve_club"
	RejectClub    Action = "reject_club"
	EditClub      Action = "edit_club"
	CloseClub     Action = "close_club"
	ReopenClub    Action = "reopen_club"
	RemoveManager Action = "remove_manager"
	ApproveClaim  Action = "approve_claim"
	RejectClaim   Action = "reject_claim"
	UpholdReport  Action = "uphold_report"
	DismissReport Action = "dismiss_report"
	SuspendUser   Action = "suspend_user"
	ReinstateUser Action = "reinstate_user"
)

// ErrAlreadyDecided answers a second decision on one item.
var ErrAlreadyDecided = apperror.New(api.ErrorCodeConflict, "This has already been decided.")

// Decision is one entry of the audit trail.
type Decision struct {
	ModeratorID uuid.UUID
	Action      Action
	TargetID    uuid.UUID
	Note        string
	CreatedAt   time.Time
}

// Record stores decision. Call it in the transaction that applies the decision.
func Record(ctx context.Context, queries *db.Queries, decision Decision) error {
	err := queries.InsertDecision(ctx, db.InsertDecisionParams{
		ModeratorID: decision.ModeratorID,
		Action:      string(decision.Action),
		TargetID:    decision.TargetID,
		Note:        decision.Note,
		CreatedAt:   decision.CreatedAt,
	})
	if db.IsForeignKeyViolation(err) {
		return apperror.ErrUnauthenticated // The moderator's account was deleted during the request.
	}
	if err != nil {
		return fmt.Errorf("record decision %s on %s: %w", decision.Action, decision.TargetID, err)
	}
	return nil
}

// CleanReason returns a moderator's reason as it is stored. Its language is not checked, because a
// reason may quote the words that it objects to.
func CleanReason(reason string) (string, error) {
	return usertext.CleanParagraphs(reason), usertext.CheckNotBlank("reason", reason)
}
