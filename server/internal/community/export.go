package community

import "voral/server/internal/account"

// Sections of a user's data export. They omit who blocked or reported the user, which is other riders' data.
var (
	ExportPublications = account.ExportRows(`
		SELECT route_id AS "routeId", description, hides_ends AS "hidesEnds", is_hidden AS "isHidden"
		FROM publications JOIN routes r ON r.id = route_id WHERE r.owner_id = $1 ORDER BY r.created_at, r.id`)
	ExportPrivacyZones = account.ExportRows(`SELECT lat, lon FROM privacy_zones WHERE user_id = $1 ORDER BY lat, lon`)
	ExportHiddenTracks = account.ExportRows(`
		SELECT encode(fingerprint, 'hex') AS fingerprint FROM hidden_tracks WHERE user_id = $1 ORDER BY 1`)
	ExportRatings  = account.ExportRows(`SELECT route_id AS "routeId", stars FROM ratings WHERE user_id = $1 ORDER BY route_id`)
	ExportComments = account.ExportRows(`
		SELECT id, route_id AS "routeId", text, is_hidden AS hidden, created_at AS "createdAt"
		FROM comments WHERE user_id = $1 ORDER BY created_at, id`)
	ExportFollows = account.ExportRows(`
		SELECT follower_id AS "followerId", followee_id AS "followeeId", created_at AS "createdAt"
		FROM follows WHERE follower_id = $1 OR followee_id = $1 ORDER BY created_at`)
	ExportBlocks = account.ExportRows(`
		SELECT blocked_id AS "riderId", created_at AS "createdAt" FROM blocks WHERE blocker_id = $1 ORDER BY created_at`)
	ExportXPEvents = account.ExportRows(`
		SELECT id, kind, points, created_at AS "createdAt" FROM xp_events WHERE user_id = $1 ORDER BY created_at`)
	ExportReports = account.ExportRows(`
		SELECT route_id AS "routeId", comment_id AS "commentId", reason, decision, created_at AS "createdAt"
		FROM reports WHERE reporter_id = $1 ORDER BY created_at`)
	ExportNotifications = account.ExportRows(`
		SELECT id, target_type AS "targetType", route_name AS "routeName", text, created_at AS "createdAt"
		FROM notifications WHERE user_id = $1 ORDER BY created_at, id`)
)
