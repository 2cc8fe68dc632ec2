package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/account"
	"voral/server/internal/locale"
)

func (h *handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	return api.GetMe200JSONResponse(mapUser(getUser(ctx))), nil
}

func (h *handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.Accounts.UpdateSettings(ctx, getUser(ctx), account.SettingsUpdate{
		DisplayName:    request.Body.DisplayName,
		Language:       (*locale.Language)(request.Body.Language),
		Units:          (*locale.Units)(request.Body.Units),
		RoadSpeedKmh:   request.Body.RoadSpeedKmh,
		GravelSpeedKmh: request.Body.GravelSpeedKmh,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(mapUser(user)), nil
}

func (h *handler) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	if err := h.Strava.Disconnect(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return api.DeleteMe204Response{}, h.Accounts.DeleteUser(ctx, getUser(ctx))
}

func (h *handler) ExportMyData(ctx context.Context, _ api.ExportMyDataRequestObject) (api.ExportMyDataResponseObject, error) {
	user := getUser(ctx)
	document, err := h.Accounts.ExportData(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	document["user"] = mapUser(user)
	document["exportedAt"] = h.Now().UTC()
	return api.ExportMyData200JSONResponse(document), nil
}

func (h *handler) SubmitReceipt(ctx context.Context, request api.SubmitReceiptRequestObject) (api.SubmitReceiptResponseObject, error) {
	user, err := h.Accounts.RedeemReceipt(ctx, getUser(ctx).ID, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return api.SubmitReceipt200JSONResponse(mapUser(user)), nil
}

func mapUser(user account.User) api.User {
	level := account.CalculateLevel(user.XP)
	appliedSpeeds := user.AppliedSpeeds()
	mapped := api.User{
		ID:                   user.ID,
		Email:                user.Email,
		DisplayName:          user.DisplayName,
		AvatarURL:            user.AvatarURL,
		Language:             api.Language(user.Language),
		Units:                api.Units(user.Units),
		RoadSpeedKmh:         user.StoredSpeeds.RoadKmh,
		GravelSpeedKmh:       user.StoredSpeeds.GravelKmh,
		AppliedPace:          api.Pace{RoadSpeedKmh: appliedSpeeds.RoadKmh, GravelSpeedKmh: appliedSpeeds.GravelKmh},
		TrialStartedAt:       user.TrialStartedAt,
		TrialEndsAt:          user.TrialEndsAt(),
		Entitlement:          api.Entitlement(user.Entitlement),
		AnalysesThisMonth:    user.Quota.UsedCount,
		MonthKey:             user.Quota.MonthKey,
		MonthlyAnalysisLimit: account.MonthlyAnalysisLimit,
		QuotaResetsAt:        user.Quota.ResetsAt,
		Xp:                   user.XP,
		Level:                level,
		LevelStartXp:         account.CalculateLevelStartXP(level),
		NextLevelXp:          account.CalculateLevelStartXP(level + 1),
		Role:                 api.Role(user.Role),
		StravaLinked:         user.IsStravaLinked,
		CreatedAt:            user.CreatedAt,
	}
	if user.Subscription != nil {
		mapped.Subscription = &api.Subscription{Plan: api.Plan(user.Subscription.Plan), ExpiresAt: user.Subscription.ExpiresAt}
	}
	return mapped
}
