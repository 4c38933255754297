package main

import (
	"log"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/app"
	"foyer/internal/mail"
	"foyer/internal/push"
	"foyer/internal/push/pushtest"
)

func writeCredentialFile(t *testing.T, content string) string {
	path := filepath.Join(t.TempDir(), "credentials")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func createChannelVariables(t *testing.T, server *pushtest.Server) map[string]string {
	return map[string]string{
		"APNS_KEY_FILE":            writeCredentialFile(t, pushtest.CreateAPNsCredentials().PrivateKey),
		"APNS_KEY_ID":              "KEY1",
		"APNS_TEAM_ID":             "TEAM1",
		"APNS_BUNDLE_ID":           "test.foyer",
		"FCM_SERVICE_ACCOUNT_FILE": writeCredentialFile(t, server.CreateFCMCredentials().ServiceAccount),
		"SMTP_HOST":                "127.0.0.1",
		"SMTP_FROM":                "foyer@foyer.test",
	}
}

func TestChannelsWithoutVariablesAreOffAndLogged(t *testing.T) {
	var output strings.Builder
	defer log.SetOutput(log.Writer())
	log.SetOutput(&output)
	var options app.Options

	require.NoError(t, applyChannelVariables(t.Context(), &options, map[string]string{"SMTP_HOST": ""}, providerURLs{}))

	assert.False(t, mail.IsEnabled(options.Mail))
	assert.Empty(t, options.Push.(*push.DirectGateway).Providers)
	for _, expected := range []string{"iOS push is off", "Android push is off", "mail is off"} {
		assert.Contains(t, output.String(), expected)
	}
}

func TestPartialChannelConfigurationNamesMissingVariables(t *testing.T) {
	variables := map[string]string{"APNS_KEY_ID": "KEY1", "FCM_PROJECT": "foyer", "SMTP_USERNAME": "foyer"}

	err := applyChannelVariables(t.Context(), &app.Options{}, variables, providerURLs{})

	for _, name := range []string{"APNS_KEY_FILE", "APNS_TEAM_ID", "APNS_BUNDLE_ID", "FCM_SERVICE_ACCOUNT_FILE", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidChannelVariableIsNamed(t *testing.T) {
	server := pushtest.StartPlainServer(t)
	for name, value := range map[string]string{
		"APNS_KEY_FILE":            writeCredentialFile(t, "not a key"),
		"FCM_SERVICE_ACCOUNT_FILE": writeCredentialFile(t, `{"type": "service_account"}`),
		"SMTP_CA_FILE":             writeCredentialFile(t, "not a certificate"),
		"SMTP_FROM":                "not an address",
		"SMTP_PORT":                "70000",
		"SMTP_TLS":                 "optional",
		"SMTP_PASSWORD":            "without a username",
	} {
		variables := createChannelVariables(t, server)
		variables[name] = value

		assert.ErrorContains(t, applyChannelVariables(t.Context(), &app.Options{}, variables, providerURLs{}), name)
	}
}

func TestCompleteConfigurationEnablesEachChannel(t *testing.T) {
	for sandbox, expectedPath := range map[string]string{"": "/apns/3/device/a", "true": "/sandbox/3/device/a"} {
		server := pushtest.StartPlainServer(t)
		options, variables := app.Options{Now: time.Now}, createChannelVariables(t, server)
		variables["APNS_SANDBOX"] = sandbox
		urls := providerURLs{apns: server.URL + "/apns", apnsSandbox: server.URL + "/sandbox", fcm: server.URL + "/fcm"}

		require.NoError(t, applyChannelVariables(t.Context(), &options, variables, urls))
		for _, platform := range []string{push.PlatformIOS, push.PlatformAndroid} {
			options.Push.(*push.DirectGateway).Providers[platform].Deliver(t.Context(), push.Message{Token: "a"})
		}

		requests := server.Pushes.ListRequests()
		assert.Equal(t, expectedPath, requests[0].Path)
		assert.Equal(t, "/fcm/v1/projects/foyer-test/messages:send", requests[1].Path)
		assert.True(t, mail.IsEnabled(options.Mail))
	}
}
