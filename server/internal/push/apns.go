package push

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	// APNs accepts a provider token for 60 minutes, and a new one at most every 20 minutes.
	providerTokenLifetime = 50 * time.Minute
	providerTokenMinAge   = 20 * time.Minute
	tokenUpdateRetryDelay = time.Minute
)

// APNsCredentials are the operator's APNS_* variables.
type APNsCredentials struct {
	// PrivateKey is the content of the .p8 file.
	PrivateKey string `env:"KEY_FILE,notEmpty,file"`
	KeyID      string `env:"KEY_ID,notEmpty"`
	TeamID     string `env:"TEAM_ID,notEmpty"`
	BundleID   string `env:"BUNDLE_ID,notEmpty"`
}

// APNs is the Provider for iOS.
type APNs struct {
	endpoint    Endpoint
	credentials APNsCredentials
	privateKey  *ecdsa.PrivateKey
	now         func() time.Time

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
	// forcedAt is when a token was last replaced because APNs had refused it.
	forcedAt time.Time
}

type apnsReply struct {
	status      int
	Reason      string `json:"reason"`
	TimestampMs int64  `json:"timestamp"`
}

// NewAPNs returns an error when credentials.PrivateKey is not a P-256 key.
func NewAPNs(endpoint Endpoint, credentials APNsCredentials, now func() time.Time) (*APNs, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(credentials.PrivateKey))
	if err != nil || privateKey.Curve != elliptic.P256() {
		return nil, errors.New("APNS_KEY_FILE does not contain a P-256 private key in PEM format")
	}
	return &APNs{endpoint: endpoint, credentials: credentials, privateKey: privateKey, now: now}, nil
}

// Deliver sends message, and once more with a new provider token when that has expired.
func (a *APNs) Deliver(ctx context.Context, message Message) Result {
	reply, providerToken, err := a.postMessage(ctx, message, "")
	if reply.Reason == "ExpiredProviderToken" {
		reply, _, err = a.postMessage(ctx, message, providerToken)
	}
	if err != nil {
		return Result{Outcome: OutcomeUnavailable, Reason: err.Error()}
	}
	return reply.toResult()
}

func (a *APNs) postMessage(ctx context.Context, message Message, expiredToken string) (reply apnsReply, providerToken string, err error) {
	if providerToken, err = a.getProviderToken(expiredToken); err != nil {
		return reply, "", err
	}
	headers := map[string]string{
		"authorization":    "bearer " + providerToken,
		"apns-topic":       a.credentials.BundleID,
		"apns-push-type":   "alert",
		"apns-priority":    "10",
		"apns-expiration":  strconv.FormatInt(message.ExpiresAt.Unix(), 10),
		"apns-collapse-id": message.CollapseID.String(),
	}
	aps := object{"alert": message.createPreview(), "sound": "default", "badge": message.BadgeCount, "thread-id": message.TargetID}
	if message.Urgent {
		aps["interruption-level"] = "time-sensitive"
	}
	// expo-notifications reads content.data only from an object under the key "body".
	body := object{"aps": aps, "body": message.createAppData()}
	reply.status, _, err = a.endpoint.postJSON(ctx, "/3/device/"+url.PathEscape(message.Token), headers, body, &reply)
	return reply, providerToken, err
}

// getProviderToken signs a new token when the cached one is old or equals expiredToken. A wrong
// system clock makes APNs refuse every token, so such replacements are limited in rate.
func (a *APNs) getProviderToken(expiredToken string) (string, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	now := a.now()
	if expiredToken != "" && expiredToken == a.providerToken && now.Sub(a.forcedAt) >= providerTokenMinAge {
		a.forcedAt = now
	} else if now.Sub(a.issuedAt) < providerTokenLifetime {
		return a.providerToken, nil
	}

	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: a.credentials.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = a.credentials.KeyID
	signedToken, err := token.SignedString(a.privateKey)
	if err != nil {
		return "", fmt.Errorf("sign the APNs provider token: %w", err)
	}
	a.providerToken, a.issuedAt = signedToken, now
	return signedToken, nil
}

func (r apnsReply) toResult() Result {
	result := Result{Outcome: classifyStatus(r.status), Reason: fmt.Sprintf("%d %s", r.status, r.Reason)}
	switch {
	case r.status == http.StatusGone:
		result.Outcome = OutcomeTokenUnregistered
		if r.TimestampMs > 0 {
			result.UnregisteredAt = time.UnixMilli(r.TimestampMs)
		}
	case r.Reason == "BadDeviceToken", r.Reason == "DeviceTokenNotForTopic":
		result.Outcome = OutcomeTokenMismatch
	case r.Reason == "IdleTimeout":
		result.Outcome = OutcomeUnavailable
	case r.Reason == "TooManyProviderTokenUpdates":
		result.RetryAfter = tokenUpdateRetryDelay
	}
	return result
}
