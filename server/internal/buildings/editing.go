package buildings

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/media"
	"foyer/internal/postgres"
	"foyer/internal/unitimport"
)

// CreateBuilding creates a building without content and makes the actor its property manager.
func (h *Handler) CreateBuilding(ctx context.Context, request api.CreateBuildingRequestObject) (api.CreateBuildingResponseObject, error) {
	actor, body := *authz.GetActor(ctx), request.Body
	if err := actor.RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	var buildingID uuid.UUID
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) (err error) {
		buildingID, err = tx.CreateManagedBuilding(ctx, db.CreateManagedBuildingParams{
			UserID: actor.UserID, ClientID: body.ClientID, Name: body.Name, Street: body.Street, TimeZone: body.TimeZone, Now: h.Now(),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			buildingID, err = tx.GetBuildingIDByClientID(ctx, db.GetBuildingIDByClientIDParams{UserID: actor.UserID, ClientID: body.ClientID})
			return err
		}
		if err != nil {
			return err
		}
		return h.saveBuilding(ctx, tx, buildingID, api.UpdateBuildingRequest{
			Name: body.Name, Street: body.Street, TimeZone: body.TimeZone, PhotoKey: body.PhotoKey,
			HouseRules: body.HouseRules, Contacts: body.Contacts, EmergencyInstructions: body.EmergencyInstructions,
		})
	})
	if err != nil {
		return nil, err
	}
	actor.Memberships = append(slices.Clip(actor.Memberships), authz.Membership{BuildingID: buildingID, Role: api.RolePropertyManager})
	building, err := h.loadBuilding(authz.WithActor(ctx, &actor), buildingID)
	return api.CreateBuilding201JSONResponse(building), err
}

// UpdateBuilding replaces a building's details. An omitted field is cleared.
func (h *Handler) UpdateBuilding(ctx context.Context, request api.UpdateBuildingRequestObject) (api.UpdateBuildingResponseObject, error) {
	err := h.runManagementTx(ctx, request.ID, func(tx *postgres.Tx) error {
		return h.saveBuilding(ctx, tx, request.ID, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	building, err := h.loadBuilding(ctx, request.ID)
	return api.UpdateBuilding200JSONResponse(building), err
}

func (h *Handler) saveBuilding(ctx context.Context, tx *postgres.Tx, buildingID uuid.UUID, details api.UpdateBuildingRequest) error {
	if err := validateTimeZone(details.TimeZone); err != nil {
		return err
	}
	contacts, err := normalizeContacts(details.Contacts)
	if err != nil {
		return err
	}
	err = tx.UpdateBuilding(ctx, db.UpdateBuildingParams{
		ID:                    buildingID,
		Name:                  unitimport.NormalizeText(details.Name),
		Street:                unitimport.NormalizeText(details.Street),
		TimeZone:              details.TimeZone,
		PhotoKey:              details.PhotoKey,
		HouseRules:            strings.TrimSpace(lo.FromPtr(details.HouseRules)),
		Contacts:              lo.Must(json.Marshal(contacts)),
		EmergencyInstructions: strings.TrimSpace(lo.FromPtr(details.EmergencyInstructions)),
	})
	if err != nil {
		return err
	}
	memberIDs, err := tx.ListBuildingUserIDs(ctx, buildingID)
	if err != nil {
		return err
	}
	h.Hub.PublishChanges(tx, memberIDs, api.ResourceMe, api.ResourceBuildings)

	photo := media.Attachments{RecordType: api.RecordTypeBuilding, RecordID: buildingID, Field: "photoKey"}
	if details.PhotoKey != nil {
		photo.Keys = []uuid.UUID{*details.PhotoKey}
	}
	return h.Media.ReplaceFiles(ctx, tx, photo)
}

func validateTimeZone(timeZone string) error {
	if !i18n.IsTimeZone(timeZone) {
		return apperr.NewInvalidField("timeZone", "time_zone_invalid")
	}
	return nil
}

// normalizeContacts trims each contact and requires a phone number or a valid e-mail address.
func normalizeContacts(contacts []api.Contact) ([]api.Contact, error) {
	normalized := make([]api.Contact, len(contacts))
	for index, contact := range contacts {
		contact.Name, contact.Note = strings.TrimSpace(contact.Name), strings.TrimSpace(contact.Note)
		contact.Phone, contact.Email = strings.TrimSpace(contact.Phone), auth.NormalizeEmail(contact.Email)
		if contact.Phone == "" && contact.Email == "" {
			return nil, apperr.NewInvalidField(fmt.Sprintf("contacts.%d.phone", index), "contact_unreachable")
		}
		if _, err := auth.ParseEmail(contact.Email); contact.Email != "" && err != nil {
			return nil, apperr.NewInvalidField(fmt.Sprintf("contacts.%d.email", index), "email_invalid")
		}
		normalized[index] = contact
	}
	return normalized, nil
}
