package basemap

import (
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmgeojson"
	"github.com/paulmach/osm/osmpbf"
)

type feature struct {
	class    *featureClass
	name     string
	geometry orb.Geometry
	bound    orb.Bound
}

// A featureCollector relies on the order of a sorted extract: nodes, then ways, then relations.
type featureCollector struct {
	pointByNodeID  map[osm.NodeID]orb.Point
	nodeIDsByWayID map[osm.WayID][]osm.NodeID
	features       []feature
}

func readFeatures(ctx context.Context, extractPath string) ([]feature, error) {
	file, err := os.Open(extractPath)
	if err != nil {
		return nil, fmt.Errorf("open extract: %w", err)
	}
	scanner := osmpbf.New(ctx, file, runtime.GOMAXPROCS(0))
	features, err := collectFeatures(scanner)
	if err := errors.Join(err, scanner.Close(), file.Close()); err != nil {
		return nil, fmt.Errorf("read extract %s: %w", extractPath, err)
	}
	return features, nil
}

func collectFeatures(scanner osm.Scanner) ([]feature, error) {
	collector := featureCollector{
		pointByNodeID:  map[osm.NodeID]orb.Point{},
		nodeIDsByWayID: map[osm.WayID][]osm.NodeID{},
	}
	for scanner.Scan() {
		switch element := scanner.Object().(type) {
		case *osm.Node:
			collector.addNode(element)
		case *osm.Way:
			collector.addWay(element)
		case *osm.Relation:
			if err := collector.addRelation(element); err != nil {
				return nil, err
			}
		}
	}
	return collector.features, scanner.Err()
}

func (c *featureCollector) addNode(node *osm.Node) {
	c.pointByNodeID[node.ID] = node.Point()
	if class := findClass(node.Tags); class != nil {
		c.addFeature(class, node.Tags.Find("name"), node.Point())
	}
}

func (c *featureCollector) addWay(way *osm.Way) {
	c.nodeIDsByWayID[way.ID] = way.Nodes.NodeIDs()
	class := findClass(way.Tags)
	if class == nil {
		return
	}
	line := c.locateWay(way.ID).LineString()
	if len(line) < 2 {
		return
	}
	if ring := orb.Ring(line); class.dimension == areaDimension && ring.Closed() {
		// Vector tiles tell an outer ring from a hole by its direction.
		if ring.Orientation() != orb.CCW {
			ring.Reverse()
		}
		c.addFeature(class, "", orb.Polygon{ring})
		return
	}
	c.addFeature(class, "", line)
}

func (c *featureCollector) addRelation(relation *osm.Relation) error {
	class := findClass(relation.Tags)
	if class == nil || class.dimension != areaDimension {
		return nil
	}
	elements := &osm.OSM{Relations: osm.Relations{relation}}
	for _, member := range relation.Members {
		if member.Type != osm.TypeWay {
			continue
		}
		if way := c.locateWay(osm.WayID(member.Ref)); len(way.Nodes) > 1 {
			elements.Ways = append(elements.Ways, way)
		}
	}
	collection, err := osmgeojson.Convert(elements)
	if err != nil {
		return fmt.Errorf("assemble relation id=%d: %w", relation.ID, err)
	}
	for _, converted := range collection.Features {
		if converted.Properties["type"] == "relation" {
			c.addFeature(class, "", converted.Geometry)
		}
	}
	return nil
}

// locateWay returns the way with the coordinates of those of its nodes that are in the extract.
func (c *featureCollector) locateWay(wayID osm.WayID) *osm.Way {
	way := &osm.Way{ID: wayID}
	for _, nodeID := range c.nodeIDsByWayID[wayID] {
		if point, ok := c.pointByNodeID[nodeID]; ok {
			way.Nodes = append(way.Nodes, osm.WayNode{ID: nodeID, Lat: point.Lat(), Lon: point.Lon()})
		}
	}
	return way
}

func (c *featureCollector) addFeature(class *featureClass, name string, geometry orb.Geometry) {
	if geometry.Dimensions() == class.dimension {
		c.features = append(c.features, feature{class: class, name: name, geometry: geometry, bound: geometry.Bound()})
	}
}
