package community

// The SQL that decides what the rider @readerID sees. Every list and count is built from it.
const (
	// hidingReportCount is the number of open reports that hide a comment until a moderator decides.
	hidingReportCount = `3`

	// excludedRiderIDs selects the riders whom the reader blocked and those who blocked the reader.
	excludedRiderIDs = `(SELECT blocked_id FROM blocks WHERE blocker_id = @readerID
		UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = @readerID)`

	// isRouteVisible tests the row r of routes.
	isRouteVisible = `r.is_public AND r.owner_id NOT IN ` + excludedRiderIDs + `
		AND r.id NOT IN (SELECT route_id FROM publications WHERE is_hidden)`

	// isCommentVisible tests the row c of comments.
	isCommentVisible = `NOT c.is_hidden AND (c.user_id IS NULL OR c.user_id NOT IN ` + excludedRiderIDs + `)
		AND (SELECT count(*) FROM reports WHERE target_id = c.id AND decision IS NULL) < ` + hidingReportCount
)
