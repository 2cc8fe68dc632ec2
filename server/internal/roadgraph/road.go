package roadgraph

// Road is what the tags of an OSM way say to a cyclist.
type Road struct {
	WayID int64
	// Ref is the road number. Several are separated by semicolons.
	Ref  string
	Name string
	// Surface is the recorded surface, or the one presumed from the class.
	Surface Surface
	// Forward and Backward follow the order of the way's nodes.
	Forward     Lane
	Backward    Lane
	Class       Class
	Access      Access
	IsTunnel    bool
	IsGallery   bool
	IsUnlit     bool
	IsBridge    bool
	IsMotorroad bool
	IsFord      bool
	IsSeasonal  bool
}

// Lane holds the attributes that depend on the direction of travel.
type Lane struct {
	// MaxSpeedKmh is 0 when no limit is recorded.
	MaxSpeedKmh int16
	Shoulder    Shoulder
	// IsWrongWay is true when bicycles may not travel in this direction.
	IsWrongWay bool
}

// Class is the kind of a road. A link road has its parent's class.
type Class uint8

// Classes. Those from ClassCycleway on carry no motor traffic.
const (
	ClassMotorway Class = iota + 1
	ClassTrunk
	ClassPrimary
	ClassSecondary
	ClassTertiary
	ClassLocal
	ClassService
	ClassTrack
	ClassCycleway
	ClassPath
	ClassFootway
	ClassSteps
)

// IsPath reports whether the class carries no motor traffic.
func (c Class) IsPath() bool {
	return c >= ClassCycleway
}

// Shoulder says whether there is a shoulder or a cycle lane on the rider's side.
type Shoulder uint8

// Shoulder values.
const (
	ShoulderUnrecorded Shoulder = iota
	ShoulderAbsent
	ShoulderPresent
)

// Access says whether a cyclist may use a road.
type Access uint8

// Access values.
const (
	AccessAllowed Access = iota
	// AccessRestricted has no recorded ban but is not for riding through: a footway or a motorway without explicit
	// permission, a road under construction, or one for destination traffic.
	AccessRestricted
	AccessPrivate
	// AccessNoVehicles is access=no or vehicle=no.
	AccessNoVehicles
	// AccessNoBicycles is bicycle=no.
	AccessNoBicycles
)

// Surface is a value of the API's Surface enumeration.
type Surface string

// Surfaces.
const (
	SurfaceAsphalt   Surface = "asphalt"
	SurfaceConcrete  Surface = "concrete"
	SurfacePaved     Surface = "paved"
	SurfaceCobbles   Surface = "cobbles"
	SurfaceCompacted Surface = "compacted"
	SurfaceGravel    Surface = "gravel"
	SurfaceDirt      Surface = "dirt"
	SurfaceGrass     Surface = "grass"
	SurfaceSand      Surface = "sand"
	SurfaceMud       Surface = "mud"
	SurfaceRock      Surface = "rock"
	SurfaceUnpaved   Surface = "unpaved"
)

// IsUnpaved reports whether the surface is loose or natural.
func (s Surface) IsUnpaved() bool {
	return s != SurfaceAsphalt && s != SurfaceConcrete && s != SurfacePaved && s != SurfaceCobbles
}
