package roadgraph

import "slices"

// Approximate heap sizes, including allocator and map overhead.
const (
	tileSizeBytes     = 1_300
	edgeSizeBytes     = 200
	vertexSizeBytes   = 14
	junctionSizeBytes = 120
	sectionSizeBytes  = 16
)

// Tile holds every edge that touches one square of the grid. It is immutable, so graphs share it freely.
type Tile struct {
	// arcsByJunction holds the arcs that leave each junction inside the tile.
	arcsByJunction map[Vertex][]Arc
	// The sections of the cell with index i are sections[cellStarts[i]:cellStarts[i+1]].
	sections   []section
	cellStarts [cellsPerTile + 1]int32
}

// section is a range of an edge's vertices whose line passes through one cell.
type section struct {
	edge       *Edge
	firstIndex int32
	lastIndex  int32
}

// EstimateSizeBytes returns the memory that the tile keeps alive.
func (t *Tile) EstimateSizeBytes() int {
	sizeBytes := tileSizeBytes + len(t.arcsByJunction)*junctionSizeBytes + len(t.sections)*sectionSizeBytes
	isCounted := map[*Edge]bool{}
	for _, section := range t.sections {
		if !isCounted[section.edge] {
			isCounted[section.edge] = true
			sizeBytes += edgeSizeBytes + len(section.edge.Vertices)*vertexSizeBytes
		}
	}
	return sizeBytes
}

// Builder distributes the edges of ways over tiles. The zero value is ready to use.
type Builder struct {
	draftByID map[TileID]*tileDraft
}

type tileDraft struct {
	arcsByJunction map[Vertex][]Arc
	sectionsByCell [cellsPerTile][]section
}

// AddWay splits way at its junctions and adds each edge to the tiles that it touches.
func (b *Builder) AddWay(way Way) {
	for _, edge := range way.splitIntoEdges() {
		b.addArc(Arc{Edge: edge})
		b.addArc(Arc{Edge: edge, IsReversed: true})
		for index := range int32(len(edge.Vertices) - 1) {
			for cells := range coverLine(edge.Vertices[index].ToPoint(), edge.Vertices[index+1].ToPoint(), unitsPerCell, 0) {
				for cell := range cells.iterateCells() {
					b.addSection(cell, section{edge, index, index + 1})
				}
			}
		}
	}
}

// BuildTiles returns every tile that an added way touches. A tile is complete only if all its ways were added.
func (b *Builder) BuildTiles() map[TileID]*Tile {
	tileByID := make(map[TileID]*Tile, len(b.draftByID))
	for id, draft := range b.draftByID {
		tile := &Tile{arcsByJunction: draft.arcsByJunction, sections: slices.Concat(draft.sectionsByCell[:]...)}
		for index, sections := range &draft.sectionsByCell {
			tile.cellStarts[index+1] = tile.cellStarts[index] + int32(len(sections))
		}
		tileByID[id] = tile
	}
	return tileByID
}

func (b *Builder) addArc(arc Arc) {
	junction := arc.StartVertex()
	draft := b.ensureDraft(junction.findTile())
	draft.arcsByJunction[junction] = append(draft.arcsByJunction[junction], arc)
}

func (b *Builder) addSection(cell cell, added section) {
	sections := &b.ensureDraft(cell.findTile()).sectionsByCell[cell.findIndexInTile()]
	if count := len(*sections); count > 0 {
		if last := &(*sections)[count-1]; last.edge == added.edge && last.lastIndex >= added.firstIndex {
			last.lastIndex = added.lastIndex
			return
		}
	}
	*sections = append(*sections, added)
}

func (b *Builder) ensureDraft(id TileID) *tileDraft {
	if b.draftByID == nil {
		b.draftByID = map[TileID]*tileDraft{}
	}
	draft := b.draftByID[id]
	if draft == nil {
		draft = &tileDraft{arcsByJunction: map[Vertex][]Arc{}}
		b.draftByID[id] = draft
	}
	return draft
}

func (v Vertex) findTile() TileID {
	return cell{v.LonE7 >> cellSideBits, v.LatE7 >> cellSideBits}.findTile()
}
