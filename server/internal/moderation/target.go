package moderation

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// flagTarget is what a flag refers to. Without listingID and messageID, it is the subject in person.
type flagTarget struct {
	buildingID, subjectID uuid.UUID
	listingID, messageID  *uuid.UUID
}

// resolveTarget returns a 404 error unless the reporter can see the target.
func resolveTarget(ctx context.Context, tx *postgres.Tx, reporterID uuid.UUID, body *api.CreateFlagRequest) (flagTarget, error) {
	switch body.TargetType {
	case api.FlagTargetTypeListing:
		return resolveListing(ctx, tx, reporterID, body.TargetID)
	case api.FlagTargetTypeMessage:
		return resolveMessage(ctx, tx, reporterID, body.TargetID)
	default:
		return resolveMember(ctx, tx, reporterID, body.TargetID)
	}
}

func resolveListing(ctx context.Context, tx *postgres.Tx, reporterID, listingID uuid.UUID) (flagTarget, error) {
	listing, err := tx.LockFlaggableListing(ctx, db.LockFlaggableListingParams{ID: listingID, UserID: reporterID})
	return flagTarget{buildingID: listing.BuildingID, subjectID: listing.AuthorID, listingID: &listingID}, err
}

// resolveMessage requires no shared building, because a conversation stays readable without one.
func resolveMessage(ctx context.Context, tx *postgres.Tx, reporterID, messageID uuid.UUID) (flagTarget, error) {
	senderID, err := tx.LockFlaggableMessage(ctx, db.LockFlaggableMessageParams{ID: messageID, UserID: reporterID})
	if err != nil {
		return flagTarget{}, err
	}
	building, err := tx.FindFlagBuilding(ctx, db.FindFlagBuildingParams{ReporterID: reporterID, SubjectID: senderID})
	return flagTarget{buildingID: building.BuildingID, subjectID: senderID, messageID: &messageID}, err
}

func resolveMember(ctx context.Context, tx *postgres.Tx, reporterID, subjectID uuid.UUID) (flagTarget, error) {
	building, err := tx.FindFlagBuilding(ctx, db.FindFlagBuildingParams{ReporterID: reporterID, SubjectID: subjectID})
	if err != nil {
		return flagTarget{}, err
	}
	if !building.IsShared && subjectID != reporterID {
		return flagTarget{}, apperr.NewNotFound()
	}
	return flagTarget{buildingID: building.BuildingID, subjectID: subjectID}, nil
}
