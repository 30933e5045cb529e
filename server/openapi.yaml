openapi: 3.0.3
info:
  title: Ebba API
  version: 1.0.0
paths:
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Returns new tokens. The submitted refresh token stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/reset:
    post:
      operationId: requestPasswordReset
      description: Emails a reset link in the language of Accept-Language, if the
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/signin:
    post:
      operationId: signIn
      description: Starts a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: invalid_credentials
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/signout:
    post:
      operationId: signOut
      description: Revokes every token of the submitted token's session, and no other
        session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/signup:
    post:
      operationId: signUp
      description: Creates an account. Repeating the request returns another session
        for it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: code_not_recognised
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: email_taken
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /codes/check:
    post:
      operationId: checkCode
      description: Checks an access code. A valid check reserves one use for an hour.
      tags:
      - codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeCheckRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeCheck'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: throttled
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /consents:
    post:
      operationId: recordConsent
      description: Grants or withdraws a consent. A withdrawal deletes what no other
        consent covers.
      tags:
      - consents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /content/faq:
    get:
      operationId: listFaqItems
      description: List the FAQ in display order.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
        description: ETag of the cached list. The response is 304 if the list is unchanged.
      - in: query
        name: locale
        schema:
          type: string
        description: Language tag, such as de or de-AT. English is the fallback.
      tags:
      - content
      security:
      - jwtAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FaqItem'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /content/gems:
    get:
      operationId: listGems
      description: List the Gems for the user's country by `publish_day`, future ones
        included.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
        description: ETag of the cached list. The response is 304 if the list is unchanged.
      - in: query
        name: locale
        schema:
          type: string
        description: Language tag, such as de or de-AT. English is the fallback.
      tags:
      - content
      security:
      - jwtAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Gem'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /content/videos:
    get:
      operationId: listVideos
      description: List the videos in display order. Their URLs need no token and
        support byte ranges.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
        description: ETag of the cached list. The response is 304 if the list is unchanged.
      - in: query
        name: locale
        schema:
          type: string
        description: Language tag, such as de or de-AT. English is the fallback.
      tags:
      - content
      security:
      - jwtAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Video'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /deletion:
    post:
      operationId: requestDeletion
      description: Disables the account and files its deletion. Repeating the request
        succeeds.
      tags:
      - deletion
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /diary/bulk:
    post:
      operationId: uploadDiary
      description: |-
        Stores diary days under the consent that `purpose` names.

        `prediction` replaces days 1-90. `study` upserts and deletes days 90-270.
      tags:
      - diary
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DiaryUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: consent_required
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_eligible, not_participating
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /feedback:
    post:
      operationId: submitFeedback
      description: Stores a rating and its text. Requires the feedback consent.
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: consent_required
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /health:
    get:
      operationId: checkHealth
      description: Succeeds when both PostgreSQL and Redis answer.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me:
    get:
      operationId: getAccount
      description: Returns the account with a summary of what the user has shared.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me/records:
    get:
      operationId: getAccountRecords
      description: Returns every record that the server holds about the user.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountRecords'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /predictions:
    post:
      operationId: requestPrediction
      description: Queues a prediction from the uploaded days 1-90, unless one is
        pending or ready.
      tags:
      - predictions
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prediction'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: consent_required
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_eligible
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /predictions/current:
    get:
      operationId: getCurrentPrediction
      description: |-
        Returns the user's prediction.

        The WebSocket `/ws/predictions` takes `{token}` as its first message, then sends
        `{status}` at once and whenever a worker finishes.
      tags:
      - predictions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prediction'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /study/join:
    post:
      operationId: joinStudy
      description: Joins the study. Requires the study consent, a supported device
        and day 90-270.
      tags:
      - study
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Placement'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: consent_required
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_eligible, study_closed
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /study/withdraw:
    post:
      operationId: withdrawFromStudy
      description: Ends the participation. Equivalent to withdrawing the study consent.
      tags:
      - study
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_error, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: malformed_request
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        country:
          $ref: '#/components/schemas/Country'
        created_at:
          type: string
          format: date-time
        terms_version:
          type: string
        placement_date:
          type: string
          format: date
          nullable: true
        device_type:
          allOf:
          - $ref: '#/components/schemas/DeviceType'
          nullable: true
        consents:
          type: array
          items:
            $ref: '#/components/schemas/Consent'
          description: The latest record of each kind.
        study:
          $ref: '#/components/schemas/StudyStatus'
        diary_entry_count:
          type: integer
        feedback_count:
          type: integer
        has_prediction:
          type: boolean
          description: Whether a ready prediction exists.
      required:
      - consents
      - country
      - created_at
      - device_type
      - diary_entry_count
      - email
      - feedback_count
      - has_prediction
      - id
      - placement_date
      - study
      - terms_version
    AccountRecords:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        country:
          $ref: '#/components/schemas/Country'
        created_at:
          type: string
          format: date-time
        terms_version:
          type: string
        placement_date:
          type: string
          format: date
          nullable: true
        device_type:
          allOf:
          - $ref: '#/components/schemas/DeviceType'
          nullable: true
        access_code:
          type: string
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/SessionRecord'
        consents:
          type: array
          items:
            $ref: '#/components/schemas/Consent'
          description: Every record, oldest first.
        diary_entries:
          type: array
          items:
            $ref: '#/components/schemas/DiaryEntry'
        prediction:
          allOf:
          - $ref: '#/components/schemas/PredictionRecord'
          nullable: true
        study_participation:
          allOf:
          - $ref: '#/components/schemas/StudyParticipation'
          nullable: true
        feedback:
          type: array
          items:
            $ref: '#/components/schemas/Feedback'
      required:
      - access_code
      - consents
      - country
      - created_at
      - device_type
      - diary_entries
      - email
      - feedback
      - id
      - placement_date
      - prediction
      - sessions
      - study_participation
      - terms_version
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers; not translated.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Error codes by field path, such as `password` or `entries.3.date`.
      required:
      - code
      - fields
      - message
    CodeCheck:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/CodeStatus'
      required:
      - status
    CodeCheckRequest:
      type: object
      properties:
        code:
          type: string
          description: Case, spaces and hyphens are ignored.
          maxLength: 64
        country:
          $ref: '#/components/schemas/Country'
        reservation_id:
          type: string
          format: uuid
          description: Generated by the app and kept until its sign-up succeeds.
      required:
      - code
      - country
      - reservation_id
    CodeStatus:
      enum:
      - valid
      - invalid
      - expired
      type: string
    Consent:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ConsentKind'
        granted:
          type: boolean
        text_version:
          type: string
          maxLength: 40
        at:
          type: string
          format: date-time
      required:
      - at
      - granted
      - kind
      - text_version
    ConsentKind:
      enum:
      - prediction
      - feedback
      - study
      type: string
    ConsentRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ConsentKind'
        granted:
          type: boolean
        text_version:
          type: string
          maxLength: 40
        id:
          type: string
          format: uuid
          description: Idempotency key.
      required:
      - granted
      - id
      - kind
      - text_version
    Country:
      enum:
      - AT
      - CH
      - DE
      - GB
      - IE
      type: string
    DeviceType:
      enum:
      - supported_a
      - supported_b
      - supported_c
      - other
      type: string
    DiaryEntry:
      type: object
      properties:
        date:
          type: string
          format: date
        level:
          $ref: '#/components/schemas/Level'
      required:
      - date
      - level
    DiaryUploadRequest:
      type: object
      properties:
        placement_date:
          type: string
          format: date
        device_type:
          $ref: '#/components/schemas/DeviceType'
        purpose:
          $ref: '#/components/schemas/UploadPurpose'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/DiaryEntry'
          maxItems: 270
        deleted_dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 270
      required:
      - deleted_dates
      - device_type
      - entries
      - placement_date
      - purpose
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    ErrorCode:
      enum:
      - validation_error
      - malformed_request
      - not_authenticated
      - invalid_credentials
      - code_not_recognised
      - email_taken
      - consent_required
      - not_eligible
      - study_closed
      - not_participating
      - not_found
      - payload_too_large
      - throttled
      - server_error
      - service_unavailable
      type: string
    FaqCategory:
      enum:
      - how_it_works
      - placement
      - bleeding
      - daily_life
      - side_effects
      - check_ups
      - app_and_privacy
      type: string
    FaqItem:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        category:
          $ref: '#/components/schemas/FaqCategory'
        question:
          type: string
          maxLength: 200
        answer:
          type: string
          description: Plain text. An empty line starts a new paragraph.
          maxLength: 3000
        source:
          type: string
          description: Shown in the app. Use no brand names.
          maxLength: 300
      required:
      - answer
      - category
      - id
      - question
      - source
    Feedback:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 1000
        at:
          type: string
          format: date-time
      required:
      - at
      - rating
      - text
    FeedbackRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 1000
        id:
          type: string
          format: uuid
          description: Idempotency key.
      required:
      - id
      - rating
      - text
    Gem:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        title:
          type: string
          maxLength: 80
        body:
          type: string
          description: Plain text, at most 400 characters.
          maxLength: 400
        publish_day:
          type: integer
          maximum: 32767
          minimum: 1
          description: Day 1 is the day of placement.
        source:
          type: string
          description: Shown in the app. Use no brand names.
          maxLength: 300
      required:
      - body
      - id
      - publish_day
      - source
      - title
    Level:
      enum:
      - none
      - spotting
      - bleeding
      type: string
    Placement:
      type: object
      properties:
        placement_date:
          type: string
          format: date
        device_type:
          $ref: '#/components/schemas/DeviceType'
      required:
      - device_type
      - placement_date
    Prediction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/PredictionStatus'
        requested_at:
          type: string
          format: date-time
        placement_date:
          type: string
          format: date
        device_type:
          $ref: '#/components/schemas/DeviceType'
        result:
          allOf:
          - $ref: '#/components/schemas/PredictionResult'
          nullable: true
      required:
      - device_type
      - id
      - placement_date
      - requested_at
      - result
      - status
    PredictionProfile:
      enum:
      - P1_mostly_absent
      - P2_decreasing
      - P3_irregular_persistent
      type: string
    PredictionRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/PredictionStatus'
        requested_at:
          type: string
          format: date-time
        placement_date:
          type: string
          format: date
        device_type:
          $ref: '#/components/schemas/DeviceType'
        result:
          allOf:
          - $ref: '#/components/schemas/PredictionResult'
          nullable: true
        bleeding_spotting_day_counts:
          type: array
          items:
            type: integer
        recorded_day_counts:
          type: array
          items:
            type: integer
      required:
      - bleeding_spotting_day_counts
      - device_type
      - id
      - placement_date
      - recorded_day_counts
      - requested_at
      - result
      - status
    PredictionResult:
      type: object
      description: Bleeding-or-spotting day counts for the six 30-day windows of days
        91-270.
      properties:
        profile:
          $ref: '#/components/schemas/PredictionProfile'
        monthly:
          type: array
          items:
            type: integer
        monthly_lower_bounds:
          type: array
          items:
            type: integer
        monthly_upper_bounds:
          type: array
          items:
            type: integer
        algorithm_version:
          type: string
      required:
      - algorithm_version
      - monthly
      - monthly_lower_bounds
      - monthly_upper_bounds
      - profile
    PredictionStatus:
      enum:
      - pending
      - ready
      - failed
      type: string
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          maxLength: 2048
      required:
      - refresh
    Session:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
      - user_id
    SessionRecord:
      type: object
      properties:
        created_at:
          type: string
          format: date-time
        refreshed_at:
          type: string
          format: date-time
      required:
      - created_at
      - refreshed_at
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 256
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          description: Case, spaces and hyphens are ignored.
          maxLength: 64
        country:
          $ref: '#/components/schemas/Country'
        reservation_id:
          type: string
          format: uuid
          description: Generated by the app and kept until its sign-up succeeds.
        password:
          type: string
          description: 'Error codes: `password_too_short` (under 10 characters), `password_too_common`,
            `max_length`.'
          maxLength: 256
        terms_version:
          type: string
          maxLength: 40
      required:
      - code
      - country
      - email
      - password
      - reservation_id
      - terms_version
    StudyParticipation:
      type: object
      properties:
        pseudonym:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/StudyState'
        joined_at:
          type: string
          format: date-time
      required:
      - joined_at
      - pseudonym
      - state
    StudyState:
      enum:
      - joined
      - withdrawn
      - completed
      type: string
    StudyStatus:
      type: object
      properties:
        is_open:
          type: boolean
          description: Whether users in this country can join today.
        state:
          allOf:
          - $ref: '#/components/schemas/StudyState'
          nullable: true
        joined_at:
          type: string
          format: date-time
          nullable: true
      required:
      - is_open
      - joined_at
      - state
    UploadPurpose:
      enum:
      - prediction
      - study
      type: string
    Video:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        title:
          type: string
          maxLength: 120
        url:
          type: string
          format: uri
          description: MP4 video.
        poster_url:
          type: string
          format: uri
          description: JPEG, 1280 x 720 pixels.
        thumbnail_url:
          type: string
          format: uri
          description: The poster at 640 x 360 pixels.
        duration_s:
          type: integer
          maximum: 32767
          minimum: 1
          title: Duration in seconds
        transcript:
          type: string
          description: Everything that the video says, as plain text.
          maxLength: 20000
      required:
      - duration_s
      - id
      - poster_url
      - thumbnail_url
      - title
      - transcript
      - url
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
