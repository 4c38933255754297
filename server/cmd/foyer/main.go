// Command foyer is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: foyer COMMAND

  serve      apply pending migrations, then serve the API and run the jobs
  migrate    apply pending migrations
  bootstrap  create the first building and print a property manager's invitation code
  invite     print a property manager's invitation code for an existing building
`

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":     runServe,
	"migrate":   runMigrate,
	"bootstrap": runBootstrap,
	"invite":    runInvite,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "foyer:", err)
		os.Exit(1)
	}
}
