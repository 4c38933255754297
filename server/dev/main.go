// Command dev runs the server for development and end-to-end tests: over plain HTTP, with fake
// push and mail, and with demo data in an empty database.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"foyer/dev/fake"
	"foyer/dev/fixture"
	"foyer/dev/seed"
	"foyer/internal/app"
	"foyer/internal/media"
)

var (
	address     = flag.String("addr", "127.0.0.1:8080", "listen address")
	loginsPath  = flag.String("logins", "../dev/logins.json", "file with the test logins")
	isTemporary = flag.Bool("temporary", false, "use a new database and in-memory files, and drop them on exit")
)

func main() {
	flag.Parse()
	if *isTemporary {
		// Tests read the recorded pushes and mail from the /dev routes.
		slog.SetLogLoggerLevel(slog.LevelWarn)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runWithDatabase(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context) error {
	database, err := selectDatabase(*isTemporary)
	if err != nil {
		return err
	}
	pool, err := openDatabase(ctx, database)
	if err != nil {
		return err
	}
	err = runServer(ctx, pool)
	pool.Close()
	if *isTemporary {
		return errors.Join(err, database.Drop(context.WithoutCancel(ctx)))
	}
	return err
}

func runServer(ctx context.Context, pool *pgxpool.Pool) error {
	logins, err := readLogins()
	if err != nil {
		return err
	}
	bucket, err := openBucket()
	if err != nil {
		return err
	}
	defer bucket.Close()

	clock, mailSender := &fake.Clock{}, &fake.MailSender{}
	pushGateway := fake.NewPushGateway(pool, clock.Now)
	instance, err := app.New(app.Options{
		Settings: fixture.CreateSettings("http://" + *address),
		Pool:     pool, Bucket: bucket, Push: pushGateway, Mail: mailSender, Now: clock.Now,
	})
	if err != nil {
		return err
	}
	isEmpty, err := isDatabaseEmpty(ctx, pool)
	if err != nil {
		return err
	}
	if isEmpty {
		seed.Run(ctx, instance, clock, logins)
	}

	tools := devTools{factory: fixture.Factory{Services: instance.Services}, push: pushGateway, mail: mailSender, password: logins.Password}
	instance.Handler = tools.wrapHandler(instance.Handler)
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", *address)
	if err != nil {
		return err
	}
	printLogins(logins)
	return instance.Serve(ctx, listener)
}

func openBucket() (*blob.Bucket, error) {
	if *isTemporary {
		return memblob.OpenBucket(nil), nil
	}
	return media.OpenDirectoryBucket(".dev-storage")
}

func readLogins() (logins seed.Logins, err error) {
	content, err := os.ReadFile(*loginsPath)
	if err != nil {
		return logins, err
	}
	err = json.Unmarshal(content, &logins)
	return logins, err
}

func printLogins(logins seed.Logins) {
	accounts := logins.Accounts
	fmt.Printf(`
API               http://%[1]s
Pushes and mail   http://%[1]s/dev/pushes  http://%[1]s/dev/mail
Resident          %s
Owner             %s
Building manager  %s
Property manager  %s
Password          %s
Invitation code   %s

`, *address, accounts.Resident, accounts.Owner, accounts.BuildingManager, accounts.PropertyManager, logins.Password, logins.Codes.Valid)
}
