package app

import (
	"voral/server/internal/account"
	"voral/server/internal/community"
	"voral/server/internal/library"
	"voral/server/internal/strava"
)

// exportSections holds the sections of GET /me/export by their key in the document. Every subject that stores user data
// has an entry.
var exportSections = map[string]account.ExportSection{
	"subscriptions": account.ExportSubscriptions,
	"lists":         library.ExportLists,
	"routes":        library.ExportRoutes,
	"tracks":        library.ExportTracks,
	"analyses":      library.ExportAnalyses,
	"strava":        strava.ExportLink,
	"publications":  community.ExportPublications,
	"privacyZones":  community.ExportPrivacyZones,
	"hiddenTracks":  community.ExportHiddenTracks,
	"ratings":       community.ExportRatings,
	"comments":      community.ExportComments,
	"follows":       community.ExportFollows,
	"blocks":        community.ExportBlocks,
	"xpEvents":      community.ExportXPEvents,
	"reports":       community.ExportReports,
	"notifications": community.ExportNotifications,
}
