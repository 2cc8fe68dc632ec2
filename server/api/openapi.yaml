openapi: 3.0.3
info:
  title: Voral API
  version: 1.0.0
  description: >-
    Distances are in metres, durations in seconds and times in UTC. Texts for the rider follow
    Accept-Language (es, ca or en) and the user's units. A premium call by a free rider gets 402
    `premium_required`; another user's resource gets 404.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report readiness
      security: []
      responses:
        '200': { description: The server can reach its database. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a code for a token
      description: >-
        The first sign-in creates the user and starts the trial.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Exchange a valid token for a new one
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Change settings
      description: >-
        Changing a speed is premium.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account
      responses:
        '204': { description: Deleted. Its tokens then get 401 account_deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportMyData
      tags: [account]
      summary: Download everything stored about the user
      responses:
        '200':
          description: One JSON document.
          content:
            application/json:
              schema: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/Error' }
  /me/subscription:
    post:
      operationId: submitReceipt
      tags: [account]
      summary: Redeem a purchase receipt
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptSubmission' }
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [community]
      summary: List the user's items that a moderator hid
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/{id}:
    delete:
      operationId: deleteNotification
      tags: [community]
      summary: Dismiss a notification
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Dismissed. }
        default: { $ref: '#/components/responses/Error' }
  /imports/preview:
    post:
      operationId: previewImport
      tags: [library]
      summary: Parse a GPX file without storing it
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '200':
          description: What an import would create.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
  /routes:
    get:
      operationId: listRoutes
      tags: [library]
      summary: List the user's routes
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: listId
          in: query
          schema: { type: string, format: uuid }
        - name: search
          in: query
          description: Part of a name. Accents and case are ignored.
          schema: { type: string, maxLength: 120 }
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/RouteSort' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: importRoute
      tags: [library]
      summary: Import a GPX file as a pending route
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/RouteUpload' }
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}:
    get:
      operationId: getRoute
      tags: [library]
      summary: Get an own route or a public copy
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateRoute
      tags: [library]
      summary: Rename a route
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteUpdate' }
      responses:
        '200':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRoute
      tags: [library]
      summary: Delete a route with its analyses and public copy
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/list:
    put:
      operationId: moveRoute
      tags: [library]
      summary: Move a route to a list
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteMove' }
      responses:
        '204': { description: Moved. }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/analyse:
    post:
      operationId: analyseRoute
      tags: [analysis]
      summary: Queue an analysis
      description: >-
        402 `quota_exceeded` when the monthly quota is used. A repeated Idempotency-Key, or a
        request while the route is being analysed, costs nothing.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnalysisRequest' }
      responses:
        '202':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnalysisProgress' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/progress:
    get:
      operationId: getAnalysisProgress
      tags: [analysis]
      summary: Get the progress of the latest analysis job
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnalysisProgress' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/progress/socket:
    get:
      operationId: streamAnalysisProgress
      tags: [analysis]
      summary: Stream progress over a WebSocket
      description: >-
        The client offers the subprotocols `bearer` and its token, in that order. Each message is an
        AnalysisProgress; the server closes after the first whose status is not `analysing`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '101': { description: Switching protocols. }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/analyses:
    get:
      operationId: listRouteAnalyses
      tags: [analysis]
      summary: List a route's analyses
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: '#/components/responses/Error' }
  /analyses:
    get:
      operationId: listAnalyses
      tags: [analysis]
      summary: List the analyses of all the user's routes
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: '#/components/responses/Error' }
  /analyses/{id}:
    get:
      operationId: getAnalysis
      tags: [analysis]
      summary: Get a route as it was in one analysis
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The route with the track, score and hazards of that analysis.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/weather:
    get:
      operationId: previewRouteWeather
      tags: [weather]
      summary: Get the weather for a start time (premium)
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: startAt
          in: query
          required: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: The weather. No analysis is created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherPreview' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/weather/starts:
    get:
      operationId: compareStartTimes
      tags: [weather]
      summary: Compare the start hours of the forecast window (premium)
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: timeZone
          in: query
          required: true
          description: IANA name of the zone that defines the days.
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: The hours, by day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StartComparison' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/export:
    get:
      operationId: exportRoute
      tags: [library]
      summary: Export the track with its hazards (premium)
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: format
          in: query
          schema: { $ref: '#/components/schemas/ExportFormat' }
        - name: warningDistanceM
          in: query
          description: Distance of each waypoint before its hazard.
          schema: { type: integer, enum: [0, 200, 500], default: 0 }
      responses:
        '200':
          description: The file.
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/gpx+xml:
              schema: { type: string, format: binary }
            application/vnd.garmin.tcx+xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /hazards/{id}/alternatives:
    get:
      operationId: listAlternatives
      tags: [alternatives]
      summary: Find up to 3 detours around a hazard (premium)
      description: >-
        409 `analysis_stale` when the hazard's analysis is over an hour old or is no longer the
        route's current one.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The best candidate first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlternativePage' }
        default: { $ref: '#/components/responses/Error' }
  /alternatives/{id}/apply:
    post:
      operationId: applyAlternative
      tags: [alternatives]
      summary: Apply a detour (premium)
      description: >-
        409 `alternative_stale` when the route changed since the candidate was found, or the
        candidate expired.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '202':
          description: The route with its new track and analysis.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/undo-detour:
    post:
      operationId: undoDetour
      tags: [alternatives]
      summary: Restore the track from before the last detour
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /lists:
    get:
      operationId: listRouteLists
      tags: [library]
      summary: List the user's lists
      responses:
        '200':
          description: Every list, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteListPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRouteList
      tags: [library]
      summary: Create a list
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteListName' }
      responses:
        '201':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteList' }
        default: { $ref: '#/components/responses/Error' }
  /lists/order:
    put:
      operationId: reorderRouteLists
      tags: [library]
      summary: Reorder the lists
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteListOrder' }
      responses:
        '204': { description: Reordered. }
        default: { $ref: '#/components/responses/Error' }
  /lists/{id}:
    patch:
      operationId: renameRouteList
      tags: [library]
      summary: Rename a list
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteListName' }
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteList' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRouteList
      tags: [library]
      summary: Delete a list and keep its routes
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /strava/connection:
    get:
      operationId: getStravaConnection
      tags: [strava]
      summary: Get the state of the Strava connection
      responses:
        '200':
          description: The state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StravaConnection' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: connectStrava
      tags: [strava]
      summary: Finish an authorisation that this user began
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StravaGrant' }
      responses:
        '200':
          description: The state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StravaConnection' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: disconnectStrava
      tags: [strava]
      summary: Revoke and delete the Strava tokens
      parameters:
        - name: deleteRoutes
          in: query
          description: Also delete the routes imported from Strava.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: Disconnected. }
        default: { $ref: '#/components/responses/Error' }
  /strava/authorizations:
    post:
      operationId: createStravaAuthorization
      tags: [strava]
      summary: Begin an OAuth authorisation
      responses:
        '201':
          description: The consent page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StravaAuthorization' }
        default: { $ref: '#/components/responses/Error' }
  /strava/callback:
    get:
      operationId: redirectStravaCallback
      tags: [strava]
      summary: Pass the OAuth callback to the app
      security: []
      parameters:
        - name: code
          in: query
          schema: { type: string, maxLength: 256 }
        - name: state
          in: query
          schema: { type: string, maxLength: 256 }
        - name: scope
          in: query
          schema: { type: string, maxLength: 256 }
        - name: error
          in: query
          schema: { type: string, maxLength: 256 }
      responses:
        '302':
          description: 'Redirect to voral://strava with the same parameters.'
          headers:
            Location:
              required: true
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /strava/webhook:
    get:
      operationId: validateStravaWebhook
      tags: [strava]
      summary: Answer Strava's subscription challenge
      security: []
      parameters:
        - name: hub.challenge
          in: query
          required: true
          schema: { type: string, maxLength: 256 }
        - name: hub.verify_token
          in: query
          required: true
          schema: { type: string, maxLength: 256 }
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StravaChallenge' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: receiveStravaEvent
      tags: [strava]
      summary: Receive a deauthorisation event
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StravaEvent' }
      responses:
        '200': { description: Received. }
        default: { $ref: '#/components/responses/Error' }
  /strava/routes:
    get:
      operationId: listStravaRoutes
      tags: [strava]
      summary: List the athlete's cycling routes
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - name: search
          in: query
          schema: { type: string, maxLength: 120 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StravaRoutePage' }
        default: { $ref: '#/components/responses/Error' }
  /strava/routes/{stravaRouteId}/preview:
    get:
      operationId: previewStravaRoute
      tags: [strava]
      summary: Fetch a Strava route without storing it
      parameters:
        - $ref: '#/components/parameters/StravaRouteId'
      responses:
        '200':
          description: What an import would create.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Error' }
  /strava/routes/{stravaRouteId}/import:
    post:
      operationId: importStravaRoute
      tags: [strava]
      summary: Import a Strava route as a pending route
      parameters:
        - $ref: '#/components/parameters/StravaRouteId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StravaImport' }
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/publication-preview:
    post:
      operationId: previewPublication
      tags: [community]
      summary: Show what other riders would see
      description: >-
        Stores the privacy zones that the route needs, so that publishing gives the same track.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PublicationRequest' }
      responses:
        '200':
          description: The trimmed track.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicationPreview' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/publish:
    post:
      operationId: publishRoute
      tags: [community]
      summary: Create or update a route's public copy
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PublicationRequest' }
      responses:
        '200':
          description: The public copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishedRoute' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unpublishRoute
      tags: [community]
      summary: Delete a route's public copy
      description: >-
        `id` is the route or its public copy.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Unpublished. }
        default: { $ref: '#/components/responses/Error' }
  /discover:
    get:
      operationId: discoverRoutes
      tags: [community]
      summary: List the public copies that start in an area
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: bbox
          in: query
          required: true
          explode: false
          description: West, south, east and north, in degrees.
          schema: { type: array, items: { type: number, format: double }, minItems: 4, maxItems: 4 }
        - name: near
          in: query
          explode: false
          description: Longitude and latitude to sort from. Defaults to the centre of bbox.
          schema: { type: array, items: { type: number, format: double }, minItems: 2, maxItems: 2 }
        - name: distance
          in: query
          explode: false
          description: Minimum and optional maximum length, in metres.
          schema: { type: array, items: { type: number, format: double }, minItems: 1, maxItems: 2 }
        - name: gain
          in: query
          explode: false
          description: Minimum and optional maximum elevation gain, in metres.
          schema: { type: array, items: { type: number, format: double }, minItems: 1, maxItems: 2 }
        - name: bikeType
          in: query
          schema: { $ref: '#/components/schemas/BikeType' }
        - name: minScore
          in: query
          schema: { type: integer, minimum: 1, maximum: 5 }
        - name: followedOnly
          in: query
          schema: { type: boolean }
      responses:
        '200':
          description: Nearest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiscoveredRoutePage' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/copy:
    post:
      operationId: copyPublicRoute
      tags: [community]
      summary: Save a public route to the library
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The saved copy. It uses no quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/rating:
    post:
      operationId: rateRoute
      tags: [community]
      summary: Rate a public route or replace the rating
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingRequest' }
      responses:
        '200':
          description: The new average.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RatingResult' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/comments:
    get:
      operationId: listComments
      tags: [community]
      summary: List a public route's comments
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Error' }
  /comments:
    post:
      operationId: createComment
      tags: [community]
      summary: Comment on a public route
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentRequest' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedComment' }
        default: { $ref: '#/components/responses/Error' }
  /comments/{id}:
    delete:
      operationId: deleteComment
      tags: [community]
      summary: Delete an own comment
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /follows:
    post:
      operationId: followRider
      tags: [community]
      summary: Follow a rider
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FollowRequest' }
      responses:
        '204': { description: Following. }
        default: { $ref: '#/components/responses/Error' }
  /follows/{id}:
    delete:
      operationId: unfollowRider
      tags: [community]
      summary: Unfollow the rider with this id
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Not following. }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlockedRiders
      tags: [community]
      summary: List the blocked riders
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RiderPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: blockRider
      tags: [community]
      summary: Block a rider
      description: >-
        Neither rider sees the other's routes or comments, and their follows end.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BlockRequest' }
      responses:
        '204': { description: Blocked. }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{id}:
    delete:
      operationId: unblockRider
      tags: [community]
      summary: Unblock the rider with this id
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Unblocked. }
        default: { $ref: '#/components/responses/Error' }
  /riders/{id}:
    get:
      operationId: getRider
      tags: [community]
      summary: Get a rider's public profile
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The rider.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rider' }
        default: { $ref: '#/components/responses/Error' }
  /riders/{id}/routes:
    get:
      operationId: listRiderRoutes
      tags: [community]
      summary: List a rider's public copies
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePage' }
        default: { $ref: '#/components/responses/Error' }
  /riders/{id}/followers:
    get:
      operationId: listFollowers
      tags: [community]
      summary: List a rider's followers
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RiderPage' }
        default: { $ref: '#/components/responses/Error' }
  /riders/{id}/following:
    get:
      operationId: listFollowees
      tags: [community]
      summary: List the riders whom a rider follows
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RiderPage' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: listReports
      tags: [moderation]
      summary: List the flagged items (moderators)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReport
      tags: [moderation]
      summary: Flag a comment or a public route
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204': { description: Flagged. }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}/decision:
    post:
      operationId: decideReport
      tags: [moderation]
      summary: Hide a flagged item or dismiss its reports (moderators)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportDecision' }
      responses:
        '204': { description: Decided. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    StravaRouteId:
      name: stravaRouteId
      in: path
      required: true
      description: A string, because 19 digits exceed the precision of a JSON number.
      schema: { type: string, pattern: '^[0-9]{1,20}$' }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 2048 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 30 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A request that repeats a key has no further effect.
      schema: { type: string, maxLength: 128, pattern: '^[ -~]+$' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          {
            type: string,
            description:
              'Stable snake_case identifier, such as quota_exceeded or file_not_recognised.',
          }
        message:
          { type: string, description: 'Text for the rider, in the language of Accept-Language.' }
        cause:
          {
            type: string,
            description: 'For file_not_recognised, the part of message that follows the title.',
          }
    Language:
      type: string
      enum: [es, ca, en]
    Units:
      type: string
      enum: [metric, imperial]
    Entitlement:
      type: string
      enum: [free, trial, premium]
    Role:
      type: string
      enum: [rider, moderator]
    Plan:
      description: >-
        An operator gives the `granted` plan by command.
      type: string
      enum: [monthly, annual, granted]
    SignInCodeRequest:
      type: object
      required: [email, language]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Subscription:
      type: object
      required: [plan, expiresAt]
      properties:
        plan: { $ref: '#/components/schemas/Plan' }
        expiresAt: { type: string, format: date-time }
    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          language,
          units,
          roadSpeedKmh,
          gravelSpeedKmh,
          appliedPace,
          trialStartedAt,
          trialEndsAt,
          entitlement,
          analysesThisMonth,
          monthKey,
          monthlyAnalysisLimit,
          quotaResetsAt,
          xp,
          level,
          levelStartXp,
          nextLevelXp,
          role,
          stravaLinked,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, description: Empty until the rider chooses one. }
        avatarUrl: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        units: { $ref: '#/components/schemas/Units' }
        roadSpeedKmh:
          {
            type: number,
            format: double,
            description: The stored setting. It is not applied while the entitlement is free.,
          }
        gravelSpeedKmh: { type: number, format: double }
        appliedPace: { $ref: '#/components/schemas/Pace' }
        trialStartedAt: { type: string, format: date-time }
        trialEndsAt: { type: string, format: date-time }
        entitlement: { $ref: '#/components/schemas/Entitlement' }
        subscription: { $ref: '#/components/schemas/Subscription' }
        analysesThisMonth: { type: integer }
        monthKey: { type: string, description: 'The UTC month of analysesThisMonth, as YYYY-MM.' }
        monthlyAnalysisLimit: { type: integer, description: Applies while the entitlement is free. }
        quotaResetsAt: { type: string, format: date-time }
        xp: { type: integer }
        level: { type: integer }
        levelStartXp: { type: integer }
        nextLevelXp: { type: integer }
        role: { $ref: '#/components/schemas/Role' }
        stravaLinked: { type: boolean }
        createdAt: { type: string, format: date-time }
    Pace:
      type: object
      required: [roadSpeedKmh, gravelSpeedKmh]
      properties:
        roadSpeedKmh: { type: number, format: double }
        gravelSpeedKmh: { type: number, format: double }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40 }
        language: { $ref: '#/components/schemas/Language' }
        units: { $ref: '#/components/schemas/Units' }
        roadSpeedKmh: { type: number, format: double, minimum: 10, maximum: 50 }
        gravelSpeedKmh: { type: number, format: double, minimum: 5, maximum: 40 }
    ReceiptSubmission:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 16384 }
    BikeType:
      type: string
      enum: [road, gravel]
    RouteSource:
      type: string
      enum: [gpx, strava, wikiloc, copy]
    RouteStatus:
      type: string
      enum: [pending, analysing, analysed, failed]
    RouteSort:
      description: >-
        `newest` is the default. Distance, gain and score sort from the highest.
      type: string
      enum: [newest, name, distance, gain, score]
    ExportFormat:
      description: >-
        `gpx` is the default.
      type: string
      enum: [gpx, tcx]
    FileUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'GPX, at most 10 MB and 50,000 points.' }
    RouteUpload:
      type: object
      required: [file, bikeType]
      properties:
        file: { type: string, format: binary, description: 'GPX, at most 10 MB and 50,000 points.' }
        bikeType: { $ref: '#/components/schemas/BikeType' }
        name:
          {
            type: string,
            minLength: 1,
            maxLength: 120,
            description: Defaults to the name in the file.,
          }
        listId: { type: string, format: uuid }
    RouteReference:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    ImportPreview:
      description: >-
        `duplicate`: a route with the same track in the library.
      type: object
      required: [name, source, distanceM, gainM, outlines]
      properties:
        name: { type: string }
        source: { $ref: '#/components/schemas/RouteSource' }
        distanceM: { type: number, format: double }
        gainM: { type: number, format: double, nullable: true }
        outlines:
          { type: array, items: { type: string }, description: Simplified encoded polylines. }
        wikilocTrailId: { type: string }
        duplicate: { $ref: '#/components/schemas/RouteReference' }
    RouteUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
    RouteMove:
      type: object
      required: [listId]
      properties:
        listId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null removes the route from its list.,
          }
    RouteSummary:
      description: >-
        `publication`: set on a public copy. `publicCopy`: set on an own route that is published.
      type: object
      required:
        [
          id,
          ownerId,
          name,
          bikeType,
          source,
          distanceM,
          gainM,
          listId,
          status,
          score,
          lastAnalysedAt,
          isPublic,
          startLat,
          startLon,
          geohash,
          createdAt,
          updatedAt,
          outlines,
          averageRating,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        bikeType: { $ref: '#/components/schemas/BikeType' }
        source: { $ref: '#/components/schemas/RouteSource' }
        distanceM: { type: number, format: double }
        gainM:
          {
            type: number,
            format: double,
            nullable: true,
            description: Null when elevation is unknown.,
          }
        listId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/RouteStatus' }
        score: { type: integer, nullable: true, minimum: 1, maximum: 5 }
        lastAnalysedAt: { type: string, format: date-time, nullable: true }
        isPublic: { type: boolean, description: True for a public copy. }
        startLat: { type: number, format: double }
        startLon: { type: number, format: double }
        geohash: { type: string }
        createdAt: { type: string, format: date-time }
        updatedAt:
          {
            type: string,
            format: date-time,
            description: 'Changes with the name, list, track, status, analysis and public copy.',
          }
        outlines:
          {
            type: array,
            items: { type: string },
            description: Simplified encoded polylines for a card.,
          }
        analysisSummary: { $ref: '#/components/schemas/AnalysisSummary' }
        averageRating: { type: number, format: double, nullable: true }
        publication: { $ref: '#/components/schemas/Publication' }
        publicCopy: { $ref: '#/components/schemas/PublicCopyReference' }
    Route:
      allOf:
        - $ref: '#/components/schemas/RouteSummary'
        - type: object
          required: [durationS, polylines, stepLengthsDm, profile, plannedStartAt, canUndoDetour]
          properties:
            durationS: { type: integer, description: At the applied pace of the reader. }
            polylines:
              {
                type: array,
                items: { type: string },
                description: 'One encoded polyline per segment, precision 5.',
              }
            stepLengthsDm:
              {
                type: array,
                items: { type: integer },
                description:
                  'Per point of polylines, the distance from the previous point in decimetres; 0 at
                  the start of a segment. The running sum is the distance along the track.',
              }
            profile: { $ref: '#/components/schemas/Profile' }
            plannedStartAt:
              {
                type: string,
                format: date-time,
                nullable: true,
                description: Null when absent or past.,
              }
            canUndoDetour: { type: boolean }
            analysis: { $ref: '#/components/schemas/Analysis' }
    Profile:
      description: >-
        Parallel arrays of at most 2,000 samples, from the start to the finish.
      type: object
      required: [distancesM, elevationsM, elapsedS]
      properties:
        distancesM: { type: array, items: { type: number, format: double } }
        elevationsM: { type: array, items: { type: number, format: double, nullable: true } }
        elapsedS:
          {
            type: array,
            items: { type: integer },
            description: 'Riding time from the start, at the pace of the analysis.',
          }
        attribution:
          { type: string, description: 'Credit of the terrain, when it supplied elevations.' }
    RoutePage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RouteSummary' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer, description: 'Number of routes that match, over all pages.' }
    RouteList:
      type: object
      required: [id, ownerId, name, order, routeCount]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        order: { type: integer }
        routeCount: { type: integer }
    RouteListPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RouteList' } }
        nextCursor: { type: string, nullable: true }
    RouteListName:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
    RouteListOrder:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid }, maxItems: 200 }
    AnalysisRequest:
      description: >-
        `bikeType`: replaces the bike type together with the analysis.
      type: object
      properties:
        startAt:
          {
            type: string,
            format: date-time,
            description:
              Replaces the planned start; a past time means now. A future time is premium.,
          }
        bikeType: { $ref: '#/components/schemas/BikeType' }
    Source:
      type: string
      enum: [roads, incidents, weather]
    StepState:
      type: string
      enum: [waiting, running, checked, partial, unchecked]
    AnalysisProgress:
      type: object
      required: [routeId, status, roads, incidents, weather]
      properties:
        routeId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RouteStatus' }
        roads: { $ref: '#/components/schemas/StepState' }
        incidents: { $ref: '#/components/schemas/StepState' }
        weather: { $ref: '#/components/schemas/StepState' }
    HazardType:
      type: string
      enum: [tunnel, dangerous_road, roadworks, closure, unpaved, weather]
    HazardCause:
      type: string
      enum:
        [
          tunnel,
          unlit_tunnel,
          gallery,
          bicycle_ban,
          speed_limit,
          no_shoulder,
          motorway,
          surface,
          works,
          lane_closed,
          alternating_traffic,
          intermittent_closures,
          road_closed,
          nearby_road_closed,
          wind,
          rain,
          heat,
          cold,
          ice,
        ]
    NoticeKind:
      type: string
      enum:
        [
          bicycle_ban,
          private_way,
          steps,
          ford,
          seasonal_closure,
          steep_descent,
          gusts,
          thunderstorm,
          fog,
          snow,
          darkness,
          weather_if_slower,
          unlocated_incident,
        ]
    RoadType:
      type: string
      enum: [motorway, main, secondary, local, cycleway, track, path, unknown]
    Surface:
      type: string
      enum:
        [
          asphalt,
          concrete,
          paved,
          cobbles,
          compacted,
          gravel,
          dirt,
          grass,
          sand,
          mud,
          rock,
          unpaved,
          unknown,
        ]
    Extent:
      description: >-
        A stretch between two distances along the track.
      type: object
      required: [startDistanceM, endDistanceM, lengthM]
      properties:
        startDistanceM: { type: number, format: double }
        endDistanceM: { type: number, format: double }
        lengthM:
          {
            type: number,
            format: double,
            description:
              'Measured along the road, so it can exceed the difference of the distances.',
          }
    Hazard:
      allOf:
        - $ref: '#/components/schemas/Extent'
        - type: object
          required: [id, type, cause, severity, startIdx, endIdx, lat, lon, detail, advice]
          properties:
            id: { type: string, format: uuid }
            type: { $ref: '#/components/schemas/HazardType' }
            cause: { $ref: '#/components/schemas/HazardCause' }
            severity: { type: integer, minimum: 1, maximum: 3 }
            startIdx: { type: integer }
            endIdx: { type: integer }
            lat: { type: number, format: double }
            lon: { type: number, format: double }
            detail: { type: string, description: In the language and units of the reader. }
            advice: { type: string }
            passAt:
              { type: string, format: date-time, description: Absent on public and saved copies. }
            validUntil: { type: string, format: date-time }
    Notice:
      allOf:
        - $ref: '#/components/schemas/Extent'
        - type: object
          required: [kind, lat, lon, detail]
          properties:
            kind: { $ref: '#/components/schemas/NoticeKind' }
            lat: { type: number, format: double }
            lon: { type: number, format: double }
            detail: { type: string }
    Segment:
      allOf:
        - $ref: '#/components/schemas/Extent'
        - type: object
          required: [osmWayId, fromIdx, toIdx, roadType, surface, maxSpeedKmh]
          properties:
            osmWayId:
              {
                type: integer,
                format: int64,
                nullable: true,
                description: 'Null when the stretch is unmatched, and therefore unchecked.',
              }
            fromIdx: { type: integer }
            toIdx: { type: integer }
            roadType: { $ref: '#/components/schemas/RoadType' }
            surface: { $ref: '#/components/schemas/Surface' }
            maxSpeedKmh: { type: integer, nullable: true }
            roadLabel: { type: string, description: 'Road number, else name.' }
    WorstFinding:
      description: >-
        The worst severity-3 hazard, bicycle ban or thunderstorm.
      type: object
      required: [startDistanceM, text]
      properties:
        hazardType: { $ref: '#/components/schemas/HazardType' }
        noticeKind: { $ref: '#/components/schemas/NoticeKind' }
        startDistanceM: { type: number, format: double }
        text: { type: string }
    ScoreSummary:
      description: >-
        A score with everything that is shown beside it.
      type: object
      required: [score, hazardCount, hazardTypes, checkedPercent, isPartial, uncheckedSources]
      properties:
        score:
          {
            type: integer,
            nullable: true,
            minimum: 1,
            maximum: 5,
            description: Null when under 50% is checked or the track is too short.,
          }
        hazardCount: { type: integer }
        hazardTypes: { type: array, items: { $ref: '#/components/schemas/HazardType' } }
        checkedPercent:
          { type: integer, description: 'Share of the distance matched to roads, rounded down.' }
        isPartial: { type: boolean, description: True when under 90% is checked. }
        uncheckedSources:
          {
            type: array,
            items: { $ref: '#/components/schemas/Source' },
            description: Sources whose status is not checked.,
          }
        worstFinding: { $ref: '#/components/schemas/WorstFinding' }
    AnalysisReason:
      type: string
      enum: [first, repeat, detour, undo, copy]
    AnalysisSummary:
      allOf:
        - $ref: '#/components/schemas/ScoreSummary'
        - type: object
          required: [id, routeId, createdAt, weatherFor, reason]
          properties:
            id: { type: string, format: uuid }
            routeId: { type: string, format: uuid }
            createdAt: { type: string, format: date-time }
            weatherFor:
              {
                type: string,
                format: date-time,
                nullable: true,
                description: The start time. Null on public and saved copies.,
              }
            reason: { $ref: '#/components/schemas/AnalysisReason' }
    Analysis:
      description: >-
        `weather`: absent on public and saved copies. `changes`: absent on the first analysis.
      allOf:
        - $ref: '#/components/schemas/AnalysisSummary'
        - type: object
          required:
            [
              isCurrent,
              isPaceOutdated,
              hazards,
              notices,
              segments,
              sources,
              coveredRegions,
              roadTypeShares,
              surfaceShares,
            ]
          properties:
            isCurrent: { type: boolean }
            isPaceOutdated:
              { type: boolean, description: The applied pace changed since the analysis. }
            hazards: { type: array, items: { $ref: '#/components/schemas/Hazard' } }
            notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
            segments: { type: array, items: { $ref: '#/components/schemas/Segment' } }
            sources: { $ref: '#/components/schemas/Sources' }
            coveredRegions:
              {
                type: array,
                items: { type: string },
                description: Names of the road regions that the server had.,
              }
            noScoreReason: { $ref: '#/components/schemas/NoScoreReason' }
            scoreBreakdown: { $ref: '#/components/schemas/ScoreBreakdown' }
            roadTypeShares: { type: array, items: { $ref: '#/components/schemas/RoadTypeShare' } }
            surfaceShares: { type: array, items: { $ref: '#/components/schemas/SurfaceShare' } }
            weather: { $ref: '#/components/schemas/RouteWeather' }
            changes: { $ref: '#/components/schemas/AnalysisChanges' }
    NoScoreReason:
      type: string
      enum: [outside_coverage, too_short]
    SourceStatus:
      type: string
      enum: [checked, partial, unchecked]
    SourceCheck:
      type: object
      required: [status, dataAt, attributions]
      properties:
        status: { $ref: '#/components/schemas/SourceStatus' }
        dataAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'Date of the oldest data used, when known.',
          }
        attributions: { type: array, items: { type: string } }
    Sources:
      type: object
      required: [roads, incidents, weather]
      properties:
        roads: { $ref: '#/components/schemas/SourceCheck' }
        incidents: { $ref: '#/components/schemas/SourceCheck' }
        weather: { $ref: '#/components/schemas/SourceCheck' }
    ScoreTerm:
      type: object
      required: [type, hazardCount, severitySum, weight, points]
      properties:
        type: { $ref: '#/components/schemas/HazardType' }
        hazardCount: { type: integer }
        severitySum: { type: integer }
        weight: { type: number, format: double }
        points: { type: number, format: double }
    ScoreBreakdown:
      type: object
      required: [terms, weightedSum, checkedDistanceM, penalty]
      properties:
        terms: { type: array, items: { $ref: '#/components/schemas/ScoreTerm' } }
        weightedSum: { type: number, format: double }
        checkedDistanceM: { type: number, format: double }
        penalty: { type: number, format: double }
    RoadTypeShare:
      type: object
      required: [roadType, percent]
      properties:
        roadType: { $ref: '#/components/schemas/RoadType' }
        percent: { type: number, format: double }
    SurfaceShare:
      type: object
      required: [surface, percent]
      properties:
        surface: { $ref: '#/components/schemas/Surface' }
        percent: { type: number, format: double }
    ChangeKind:
      type: string
      enum: [new, gone, worse]
    HazardChange:
      type: object
      required: [kind, type, cause, startDistanceM, detail]
      properties:
        kind: { $ref: '#/components/schemas/ChangeKind' }
        type: { $ref: '#/components/schemas/HazardType' }
        cause: { $ref: '#/components/schemas/HazardCause' }
        startDistanceM: { type: number, format: double }
        detail: { type: string }
        hazardId: { type: string, format: uuid, description: Absent when the hazard is gone. }
    AnalysisChanges:
      type: object
      required: [previousAnalysisId, previousCreatedAt, previousScore, items, notRecheckedSources]
      properties:
        previousAnalysisId: { type: string, format: uuid }
        previousCreatedAt: { type: string, format: date-time }
        previousScore: { type: integer, nullable: true }
        items: { type: array, items: { $ref: '#/components/schemas/HazardChange' } }
        notRecheckedSources:
          {
            type: array,
            items: { $ref: '#/components/schemas/Source' },
            description: 'Checked by only one of the two analyses, so not compared.',
          }
    HistoryEntry:
      allOf:
        - $ref: '#/components/schemas/AnalysisSummary'
        - type: object
          required: [routeName, distanceM, isCurrent]
          properties:
            routeName: { type: string }
            distanceM: { type: number, format: double }
            isCurrent: { type: boolean }
    HistoryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        nextCursor: { type: string, nullable: true }
    WindRelation:
      type: string
      enum: [head, cross, tail]
    WeatherValues:
      type: object
      required:
        [tempC, feelsLikeC, precipMm, precipProbabilityPercent, windKmh, gustKmh, windFromDeg, code]
      properties:
        tempC: { type: number, format: double }
        feelsLikeC: { type: number, format: double, nullable: true }
        precipMm: { type: number, format: double, description: Per hour. }
        precipProbabilityPercent: { type: integer, nullable: true }
        windKmh: { type: number, format: double }
        gustKmh: { type: number, format: double, nullable: true }
        windFromDeg: { type: number, format: double, nullable: true }
        code: { type: integer, nullable: true, description: WMO weather code. }
    WeatherSampleKind:
      type: string
      enum: [start, finish, summit, interval]
    WeatherSample:
      description: >-
        The forecast at one point at its pass time. It stands for the section that reaches halfway
        to each neighbour. `values`: absent where the forecast is unavailable.
      type: object
      required: [kind, distanceM, lat, lon, elevationM, headingDeg, passAt, isDaylight]
      properties:
        kind: { $ref: '#/components/schemas/WeatherSampleKind' }
        distanceM: { type: number, format: double }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM: { type: number, format: double, nullable: true }
        headingDeg: { type: number, format: double }
        passAt: { type: string, format: date-time }
        isDaylight: { type: boolean }
        values: { $ref: '#/components/schemas/WeatherValues' }
        windRelation: { $ref: '#/components/schemas/WindRelation' }
    WindSection:
      type: object
      required: [startDistanceM, endDistanceM, relation]
      properties:
        startDistanceM: { type: number, format: double }
        endDistanceM: { type: number, format: double }
        relation: { $ref: '#/components/schemas/WindRelation' }
    WindShare:
      type: object
      required: [relation, percent]
      properties:
        relation: { $ref: '#/components/schemas/WindRelation' }
        percent: { type: number, format: double }
    WeatherDetails:
      description: >-
        `windShares` are whole percentages that add up to 100, measured on every heading.
        `windSections` show the prevailing relation and leave out stretches without a forecast. Both
        are empty without a wind direction.
      type: object
      required: [samples, windSections, windShares, minTempC, maxTempC, maxPrecipMm, maxWindKmh]
      properties:
        samples: { type: array, items: { $ref: '#/components/schemas/WeatherSample' } }
        windSections: { type: array, items: { $ref: '#/components/schemas/WindSection' } }
        windShares: { type: array, items: { $ref: '#/components/schemas/WindShare' } }
        minTempC: { type: number, format: double }
        maxTempC: { type: number, format: double }
        maxPrecipMm: { type: number, format: double }
        maxWindKmh: { type: number, format: double }
    RouteWeather:
      description: >-
        `details`: absent for free riders and when no sample has values.
      type: object
      required: [status, startAt, finishAt, sunriseAt, sunsetAt, start]
      properties:
        status: { $ref: '#/components/schemas/SourceStatus' }
        startAt: { type: string, format: date-time }
        finishAt: { type: string, format: date-time }
        sunriseAt: { type: string, format: date-time, nullable: true }
        sunsetAt: { type: string, format: date-time, nullable: true }
        start: { $ref: '#/components/schemas/WeatherSample' }
        attribution: { type: string }
        attributionUrl: { type: string }
        details: { $ref: '#/components/schemas/WeatherDetails' }
    WeatherPreview:
      type: object
      required: [weather, hazards, notices]
      properties:
        weather: { $ref: '#/components/schemas/RouteWeather' }
        hazards:
          {
            type: array,
            items: { $ref: '#/components/schemas/Hazard' },
            description: Weather hazards only. Their ids are not stored.,
          }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
    StartRating:
      description: >-
        `poor` has a weather hazard or a thunderstorm. `unavailable` lacks a forecast for part of
        the ride.
      type: string
      enum: [best, good, fair, poor, unavailable]
    StartOption:
      type: object
      required: [startAt, rating, discomfort, hazardCount, isDaylight]
      properties:
        startAt: { type: string, format: date-time }
        rating: { $ref: '#/components/schemas/StartRating' }
        discomfort:
          {
            type: number,
            format: double,
            nullable: true,
            minimum: 0,
            maximum: 1,
            description: Ranks starts; lower is better.,
          }
        hazardCount: { type: integer }
        isDaylight: { type: boolean, description: The whole ride is in daylight. }
    BestStartReason:
      type: string
      enum: [no_hazards, fewest_hazards, driest, least_wind, mildest]
    BestStart:
      type: object
      required: [startAt, reason, hazardCount]
      properties:
        startAt: { type: string, format: date-time }
        reason: { $ref: '#/components/schemas/BestStartReason' }
        hazardCount: { type: integer }
    StartDay:
      description: >-
        `best`: absent when no start has daylight, a full forecast and no thunderstorm.
      type: object
      required: [date, code, starts]
      properties:
        date: { type: string, format: date }
        code:
          {
            type: integer,
            nullable: true,
            description: WMO code that represents the daylight hours.,
          }
        starts: { type: array, items: { $ref: '#/components/schemas/StartOption' } }
        best: { $ref: '#/components/schemas/BestStart' }
    StartComparison:
      description:
        The 168 full hours from now, so the first and last of up to 8 days are incomplete.
      type: object
      required: [days]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/StartDay' } }
    Alternative:
      type: object
      required:
        [
          id,
          hazardId,
          addedDistanceM,
          addedGainM,
          addedTimeS,
          newScore,
          result,
          polyline,
          startDistanceM,
          endDistanceM,
          viaRoadType,
        ]
      properties:
        id: { type: string, format: uuid }
        hazardId: { type: string, format: uuid }
        addedDistanceM: { type: number, format: double }
        addedGainM:
          { type: number, format: double, nullable: true, description: Null without terrain data. }
        addedTimeS: { type: integer }
        newScore: { type: integer, minimum: 1, maximum: 5 }
        result: { $ref: '#/components/schemas/ScoreSummary' }
        polyline: { type: string, description: 'The detour, encoded with precision 5.' }
        startDistanceM:
          { type: number, format: double, description: Where the detour leaves the track. }
        endDistanceM:
          { type: number, format: double, description: Where the detour rejoins the track. }
        viaRoadType: { $ref: '#/components/schemas/RoadType' }
        viaRoadLabel:
          { type: string, description: Number or name of the road that carries most of the detour. }
    AlternativePage:
      description: >-
        `betterStart`: offered for a weather hazard instead of detours.
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alternative' } }
        nextCursor: { type: string, nullable: true }
        betterStart: { $ref: '#/components/schemas/BestStart' }
    StravaConnection:
      type: object
      required: [isConfigured, isLinked, hasPrivateScope, importedRouteCount]
      properties:
        isConfigured: { type: boolean }
        isLinked: { type: boolean }
        hasPrivateScope: { type: boolean }
        importedRouteCount: { type: integer }
    StravaAuthorization:
      type: object
      required: [url]
      properties:
        url: { type: string }
    StravaGrant:
      type: object
      required: [code, state]
      properties:
        code: { type: string, minLength: 1, maxLength: 256 }
        state: { type: string, minLength: 1, maxLength: 256 }
        scope: { type: string, maxLength: 256 }
    StravaChallenge:
      type: object
      required: [hub.challenge]
      properties:
        hub.challenge: { type: string }
    StravaEvent:
      type: object
      required: [object_type, owner_id]
      properties:
        object_type: { type: string }
        owner_id: { type: integer, format: int64 }
        subscription_id: { type: integer, format: int64 }
        updates: { type: object, additionalProperties: true }
    StravaRoute:
      type: object
      required: [id, name, distanceM, gainM, bikeType, isPrivate, outlines]
      properties:
        id: { type: string }
        name: { type: string }
        distanceM: { type: number, format: double }
        gainM: { type: number, format: double, nullable: true }
        bikeType: { $ref: '#/components/schemas/BikeType' }
        isPrivate: { type: boolean }
        outlines: { type: array, items: { type: string } }
    StravaRoutePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StravaRoute' } }
        nextCursor: { type: string, nullable: true }
    StravaImport:
      type: object
      required: [bikeType]
      properties:
        bikeType: { $ref: '#/components/schemas/BikeType' }
        name: { type: string, minLength: 1, maxLength: 120 }
        listId: { type: string, format: uuid }
    RiderReference:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty until the rider chooses one. }
        avatarUrl: { type: string }
    Rider:
      allOf:
        - $ref: '#/components/schemas/RiderReference'
        - type: object
          required:
            [xp, level, publishedCount, followerCount, followingCount, isFollowed, isBlocked]
          properties:
            xp: { type: integer }
            level: { type: integer }
            publishedCount: { type: integer }
            followerCount: { type: integer }
            followingCount: { type: integer }
            isFollowed: { type: boolean, description: By the reader. }
            isBlocked: { type: boolean, description: By the reader. }
    RiderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Rider' } }
        nextCursor: { type: string, nullable: true }
    Publication:
      type: object
      required: [author, description, publishedAt, ratingCount, commentCount, myRating]
      properties:
        author: { $ref: '#/components/schemas/RiderReference' }
        description: { type: string }
        publishedAt: { type: string, format: date-time }
        ratingCount: { type: integer }
        commentCount: { type: integer }
        myRating: { type: integer, nullable: true }
    PublicCopyReference:
      type: object
      required: [id, description, hidesEnds, isHidden]
      properties:
        id: { type: string, format: uuid }
        description: { type: string }
        hidesEnds: { type: boolean }
        isHidden: { type: boolean, description: A moderator hid it. }
    PublicationRequest:
      type: object
      properties:
        description: { type: string, maxLength: 1000 }
        hidesEnds:
          {
            type: boolean,
            default: true,
            description: Trim the track by the privacy zones of its owner.,
          }
    PublicationPreview:
      type: object
      required: [outlines, distanceM, hiddenDistanceM]
      properties:
        outlines:
          {
            type: array,
            items: { type: string },
            description: Empty when nothing is left to publish.,
          }
        distanceM: { type: number, format: double }
        hiddenDistanceM: { type: number, format: double }
    PublishedRoute:
      allOf:
        - $ref: '#/components/schemas/Route'
        - type: object
          required: [xpAwarded]
          properties:
            xpAwarded: { type: integer }
    DiscoveredRoute:
      allOf:
        - $ref: '#/components/schemas/RouteSummary'
        - type: object
          required: [distanceAwayM]
          properties:
            distanceAwayM:
              {
                type: number,
                format: double,
                description: From the point that the list is sorted from.,
              }
    DiscoveredRoutePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DiscoveredRoute' } }
        nextCursor: { type: string, nullable: true }
    RatingRequest:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
    RatingResult:
      type: object
      required: [averageRating, ratingCount, xpAwarded]
      properties:
        averageRating: { type: number, format: double }
        ratingCount: { type: integer }
        xpAwarded: { type: integer }
    CommentRequest:
      type: object
      required: [routeId, text]
      properties:
        routeId: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 500 }
    Comment:
      description: >-
        `author`: absent when the account is deleted.
      type: object
      required: [id, routeId, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        routeId: { type: string, format: uuid }
        text: { type: string }
        createdAt: { type: string, format: date-time }
        author: { $ref: '#/components/schemas/RiderReference' }
    CreatedComment:
      allOf:
        - $ref: '#/components/schemas/Comment'
        - type: object
          required: [xpAwarded]
          properties:
            xpAwarded: { type: integer }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
    FollowRequest:
      type: object
      required: [followeeId]
      properties:
        followeeId: { type: string, format: uuid }
    BlockRequest:
      type: object
      required: [riderId]
      properties:
        riderId: { type: string, format: uuid }
    ReportTargetType:
      type: string
      enum: [comment, route]
    ReportReason:
      type: string
      enum: [spam, offensive, dangerous, privacy, other]
    ReportRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
    Report:
      description: >-
        A flagged item with its open reports.
      type: object
      required: [id, targetType, route, outlines, text, reportCount, reasons, hidden, createdAt]
      properties:
        id:
          { type: string, format: uuid, description: The id of the flagged comment or public copy. }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        route: { $ref: '#/components/schemas/RouteReference' }
        outlines: { type: array, items: { type: string } }
        text: { type: string, description: 'The comment, or the description of the route.' }
        author: { $ref: '#/components/schemas/RiderReference' }
        reportCount: { type: integer }
        reasons: { type: array, items: { $ref: '#/components/schemas/ReportReason' } }
        hidden: { type: boolean, description: Three reports hid the comment until the decision. }
        createdAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, nullable: true }
    Decision:
      type: string
      enum: [hide, dismiss]
    ReportDecision:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
    Notification:
      type: object
      required: [id, targetType, routeName, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        routeName: { type: string }
        text: { type: string, description: The hidden comment; empty for a route. }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
