package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/auth"
	"foyer/internal/db"
	"foyer/internal/i18n"
)

func runBootstrap(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("bootstrap", flag.ExitOnError)
	name := flags.String("building", "", "name of the building")
	street := flags.String("street", "", "postal address of the building")
	timeZone := flags.String("time-zone", "", "IANA time zone of the building, such as Europe/Berlin")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if strings.TrimSpace(*name) == "" || strings.TrimSpace(*street) == "" {
		return errors.New("--building and --street are required")
	}
	if !i18n.IsTimeZone(*timeZone) {
		return fmt.Errorf("--time-zone %q is not an IANA time zone", *timeZone)
	}
	return printManagerCode(ctx, func(queries *db.Queries) (uuid.UUID, error) {
		return queries.CreateBuilding(ctx, db.CreateBuildingParams{Name: *name, Street: *street, TimeZone: *timeZone, Now: time.Now()})
	})
}

func runInvite(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("invite", flag.ExitOnError)
	nameOrID := flags.String("building", "", "name or id of the building")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	return printManagerCode(ctx, func(queries *db.Queries) (uuid.UUID, error) {
		matches, err := queries.FindBuildingsByNameOrID(ctx, *nameOrID)
		switch {
		case err != nil:
			return uuid.Nil, err
		case len(matches) == 0:
			return uuid.Nil, fmt.Errorf("--building %q is neither the name nor the id of a building", *nameOrID)
		case len(matches) > 1:
			choices := lo.Map(matches, func(row db.FindBuildingsByNameOrIDRow, _ int) string { return row.ID.String() + " " + row.Street })
			return uuid.Nil, fmt.Errorf("--building %q is ambiguous; pass one of these ids:\n%s", *nameOrID, strings.Join(choices, "\n"))
		default:
			return matches[0].ID, nil
		}
	})
}

// printManagerCode issues a property manager's code and prints it as the last line.
func printManagerCode(ctx context.Context, resolveBuilding func(*db.Queries) (uuid.UUID, error)) error {
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	invitation := db.CreateInvitationParams{Code: auth.GenerateCode(), Role: string(api.RolePropertyManager), Now: time.Now()}
	invitation.ExpiresAt = invitation.Now.Add(auth.DefaultInvitationLifetime)
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		queries := db.New(tx)
		if invitation.BuildingID, err = resolveBuilding(queries); err != nil {
			return err
		}
		_, err = queries.CreateInvitation(ctx, invitation)
		return err
	})
	if err != nil {
		return err
	}
	fmt.Printf("Invitation code for a property manager, valid until %s:\n%s\n", invitation.ExpiresAt.Format(time.DateOnly), invitation.Code)
	return nil
}
