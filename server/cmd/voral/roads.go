package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"os"
	"time"

	"voral/server/internal/osmimport"
	"voral/server/internal/roadstore"
)

const importOSMArguments = "[-name NAME] [-date YYYY-MM-DD] FILE.osm.pbf"

func runImportOSM(ctx context.Context, arguments []string, output io.Writer) error {
	options := osmimport.Options{Progress: os.Stderr}
	flags := flag.NewFlagSet("import-osm", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&options.RegionName, "name", "", "")
	flags.Func("date", "", func(value string) error {
		date, err := time.Parse(time.DateOnly, value)
		options.DataAt = &date
		return err
	})
	if err := flags.Parse(arguments); err != nil {
		return fmt.Errorf("%w: %w", errUsage, err)
	}
	if flags.NArg() != 1 {
		return errUsage
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	region, err := osmimport.ImportFile(ctx, roadstore.New(pool), flags.Arg(0), options)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Imported region %q: %d ways, data date %s.\n", region.Name, region.WayCount, formatDataDate(region))
	return err
}

func runListRegions(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 0 {
		return errUsage
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	regions, err := roadstore.New(pool).ListRegions(ctx)
	if err != nil {
		return err
	}
	rows := []string{"NAME\tWAYS\tDATA DATE\tIMPORTED"}
	for _, region := range regions {
		rows = append(rows, fmt.Sprintf("%s\t%d\t%s\t%s",
			region.Name, region.WayCount, formatDataDate(region), region.ImportedAt.UTC().Format(time.RFC3339)))
	}
	return writeTable(output, rows)
}

func runRemoveRegion(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 1 {
		return errUsage
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := roadstore.New(pool).RemoveRegion(ctx, arguments[0]); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Removed region %q.\n", arguments[0])
	return err
}

func formatDataDate(region roadstore.Region) string {
	if region.DataAt == nil {
		return "unknown"
	}
	return region.DataAt.UTC().Format(time.DateOnly)
}
