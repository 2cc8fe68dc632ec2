package osmimport

import (
	"context"
	"fmt"
	"io"
	"iter"
	"os"
	"time"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/schollz/progressbar/v3"

	"voral/server/internal/roadgraph"
)

const (
	// Two decoders keep the single consumer busy and leave the other cores to a running server.
	decoderCount     = 2
	progressInterval = 500 * time.Millisecond
)

// extract reads a file in three passes, so that only the nodes of roads are held in memory.
type extract struct {
	path     string
	progress io.Writer
	dataAt   *time.Time
	nodes    nodeTable
}

// indexExtract runs the first two passes, which find the nodes of the roads and their positions.
func indexExtract(ctx context.Context, path string, progress io.Writer) (*extract, error) {
	extract := &extract{path: path, progress: progress}
	var references []osm.NodeID
	err := extract.scanObjects(ctx, "1/3 Finding roads", osm.TypeWay, func(object osm.Object) bool {
		for _, node := range object.(*osm.Way).Nodes {
			references = append(references, node.ID)
		}
		return true
	})
	if err != nil {
		return nil, err
	}
	extract.nodes = newNodeTable(references)
	err = extract.scanObjects(ctx, "2/3 Reading nodes", osm.TypeNode, func(object osm.Object) bool {
		extract.nodes.recordNode(object.(*osm.Node))
		return true
	})
	return extract, err
}

// iterateWays runs the third pass.
func (e *extract) iterateWays(ctx context.Context) iter.Seq2[roadgraph.Way, error] {
	return func(yield func(roadgraph.Way, error) bool) {
		err := e.scanObjects(ctx, "3/3 Storing roads", osm.TypeWay, func(object osm.Object) bool {
			way := e.nodes.resolveWay(object.(*osm.Way))
			return len(way.Vertices) < 2 || yield(way, nil)
		})
		if err != nil {
			yield(roadgraph.Way{}, err)
		}
	}
}

// scanObjects passes each node, or each way that is a road, to visit until it returns false.
func (e *extract) scanObjects(ctx context.Context, description string, objectType osm.Type, visit func(osm.Object) bool) error {
	file, err := os.Open(e.path)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	reader := progressbar.NewReader(file, progressbar.NewOptions64(info.Size(),
		progressbar.OptionSetWriter(e.progress),
		progressbar.OptionSetDescription(description),
		progressbar.OptionThrottle(progressInterval),
		progressbar.OptionSetRenderBlankState(true),
		progressbar.OptionClearOnFinish(),
	))
	scanner := osmpbf.New(ctx, &reader, decoderCount)
	defer scanner.Close()
	scanner.SkipNodes, scanner.SkipWays, scanner.SkipRelations = objectType != osm.TypeNode, objectType != osm.TypeWay, true
	scanner.FilterWay = func(way *osm.Way) bool { return roadgraph.IsRoad(way.Tags.Find("highway")) }

	header, err := scanner.Header()
	if err != nil {
		return fmt.Errorf("%s is not an OSM extract in PBF format: %w", e.path, err)
	}
	if header != nil && header.ReplicationTimestamp.Unix() > 0 {
		e.dataAt = &header.ReplicationTimestamp
	}
	for scanner.Scan() {
		if !visit(scanner.Object()) {
			return nil
		}
	}
	if err := scanner.Err(); err != nil && ctx.Err() == nil {
		return fmt.Errorf("%s is truncated or corrupt: %w", e.path, err)
	}
	return ctx.Err()
}
