package strava

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
)

// tokenPair is stored as encrypted JSON, so field names are a storage format.
type tokenPair struct {
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken"`
	ExpiresAt    time.Time `json:"expiresAt"`
}

// tokenCipher encrypts tokens with AES-256-GCM. The user id is authenticated too, so a ciphertext is valid only in its
// own row.
type tokenCipher struct {
	aead cipher.AEAD
}

func newTokenCipher(key []byte) (tokenCipher, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return tokenCipher{}, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return tokenCipher{aead: aead}, err
}

func (c tokenCipher) encryptTokens(tokens tokenPair, userID uuid.UUID) ([]byte, error) {
	plaintext, err := json.Marshal(tokens)
	if err != nil {
		return nil, fmt.Errorf("encode Strava tokens of user id=%s: %w", userID, err)
	}
	return c.aead.Seal(nil, nil, plaintext, userID[:]), nil
}

func (c tokenCipher) decryptTokens(ciphertext []byte, userID uuid.UUID) (tokenPair, error) {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, userID[:])
	if err != nil {
		// The rider recovers by connecting again. The link stays, in case the operator restores the secret.
		slog.Error("decrypt Strava tokens: SECRET_KEY may have changed", "userId", userID, "error", err)
		return tokenPair{}, ErrAccessRevoked
	}
	var tokens tokenPair
	if err := json.Unmarshal(plaintext, &tokens); err != nil {
		return tokenPair{}, fmt.Errorf("decode Strava tokens of user id=%s: %w", userID, err)
	}
	return tokens, nil
}
