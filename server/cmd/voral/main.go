// Command voral is the release server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"text/tabwriter"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/database"
)

type command struct {
	name      string
	arguments string
	summary   string
	run       func(ctx context.Context, arguments []string, output io.Writer) error
}

var commands = []command{
	{"serve", "", "Apply pending migrations and run the server", runServe},
	{"migrate", "", "Apply pending migrations", runMigrate},
	{"import-osm", importOSMArguments, "Add a road region, or replace the one of the same name", runImportOSM},
	{"list-regions", "", "List the road regions", runListRegions},
	{"remove-region", "NAME", "Remove a road region", runRemoveRegion},
	{"set-role", "EMAIL rider|moderator", "Change a user's role", runSetRole},
	{"grant-premium", "EMAIL DAYS", "Give premium for DAYS from now; 0 ends the grant", runGrantPremium},
	{"add-incident", addIncidentArguments, "Add roadworks or a closure", runAddIncident},
	{"list-incidents", "[FEED]", "List the added incidents, or those of a feed", runListIncidents},
	{"end-incident", "ID", "End an added incident", runEndIncident},
}

// errUsage makes runCommand show the command's arguments.
var errUsage = errors.New("invalid arguments")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "voral:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) == 0 {
		return fmt.Errorf("missing command\n%s", formatUsage())
	}
	if slices.Contains([]string{"help", "-h", "--help"}, arguments[0]) {
		_, err := fmt.Fprintln(output, formatUsage())
		return err
	}
	index := slices.IndexFunc(commands, func(candidate command) bool { return candidate.name == arguments[0] })
	if index < 0 {
		return fmt.Errorf("unknown command %q\n%s", arguments[0], formatUsage())
	}
	err := commands[index].run(ctx, arguments[1:], output)
	switch {
	case errors.Is(err, errUsage):
		return fmt.Errorf("%w; usage: voral %s", err, commands[index].formatSynopsis())
	case database.HasErrorCode(err, pgerrcode.UndefinedTable):
		return fmt.Errorf(`%w: run "voral migrate" first`, err)
	}
	return err
}

func (c command) formatSynopsis() string {
	return strings.TrimSpace(c.name + " " + c.arguments)
}

func formatUsage() string {
	lines := []string{"Usage: voral COMMAND"}
	for _, command := range commands {
		lines = append(lines, "  "+command.formatSynopsis(), "      "+command.summary)
	}
	return strings.Join(lines, "\n")
}

// writeTable aligns the tab-separated cells of rows.
func writeTable(output io.Writer, rows []string) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	_, err := fmt.Fprintln(table, strings.Join(rows, "\n"))
	return errors.Join(err, table.Flush())
}

// openDatabase connects to DATABASE_URL, the only setting that most commands need.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	return database.Open(ctx, os.Getenv("DATABASE_URL"))
}
