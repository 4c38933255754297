// Command execsql runs one SQL statement on DATABASE_URL. End-to-end tests create and drop
// databases with it, so that they do not require psql.
package main

import (
	"context"
	"flag"
	"log"

	"github.com/jackc/pgx/v5"

	"foyer/dev/fixture"
)

func main() {
	flag.Parse()
	if err := executeStatement(context.Background(), flag.Arg(0)); err != nil {
		log.Fatal(err)
	}
}

func executeStatement(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, fixture.GetDatabaseURL())
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
