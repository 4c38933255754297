package chat_test

import (
	"flag"
	"os"
	"slices"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const devicesPerMember = 2

// TestMain sets rapid's defaults. -rapid.seed and -rapid.checks override them.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "6"))
	lo.Must0(flag.Set("rapid.checks", "20"))
	os.Exit(m.Run())
}

func TestAllDevicesHoldEveryMessageOnceInSameOrder(t *testing.T) {
	server := servertest.CreateServer(t)
	secondInstance, building := server.CreateSecondInstance(), server.CreateBuilding()
	scriptGenerator := rapid.SliceOfN(rapid.SampledFrom(deviceActions), 10, 25)

	rapid.Check(t, func(t *rapid.T) {
		members := []*servertest.Member{building.CreateResident("1A"), building.CreateResident("2B")}
		conversationID := startConversation(members[0], members[1]).ID
		deviceCount := len(members) * devicesPerMember
		scripts := rapid.SliceOfN(scriptGenerator, deviceCount, deviceCount).Draw(t, "scripts")
		devices := lo.Times(deviceCount, func(index int) *simulatedDevice {
			session := members[index/devicesPerMember].SignInAgain().GetSession()
			return &simulatedDevice{
				instanceClients: []*servertest.Client{server.CreateClient(session), secondInstance.CreateClient(session)},
				conversationID:  conversationID,
				connectionCount: index,
				received:        map[int64]api.Message{},
			}
		})

		runScripts(devices, scripts)

		history := devices[0].listContiguousMessages()
		require.Len(t, history, lo.SumBy(devices, func(device *simulatedDevice) int { return len(device.composed) }))
		for _, device := range devices {
			requireConsistentHistory(t, history, device)
		}
		for index, memberDevices := range lo.Chunk(devices, devicesPerMember) {
			member := members[index]
			readSequence := max(memberDevices[0].readSequence, memberDevices[1].readSequence)
			expected := lo.CountBy(history[readSequence:], func(message api.Message) bool { return message.SenderID != member.ID })
			require.Equal(t, expected, servertest.Decode[api.UnreadCounts](member.Get("/me/counts")).Messages)
		}
	})
}

// runScripts runs the devices concurrently, lets them empty their outboxes, and then catch up.
func runScripts(devices []*simulatedDevice, scripts [][]deviceAction) {
	var running sync.WaitGroup
	for index, device := range devices {
		running.Go(func() {
			for _, action := range scripts[index] {
				device.performAction(action)
			}
			device.connect()
			device.disconnect()
		})
	}
	running.Wait()
	for _, device := range devices {
		device.connect()
		device.disconnect()
	}
}

func requireConsistentHistory(t *rapid.T, history []api.Message, device *simulatedDevice) {
	require.Equal(t, history, device.listContiguousMessages())
	require.Len(t, device.received, len(history))

	composedTexts := lo.Map(device.composed, func(event api.SendMessageEvent, _ int) string { return event.Text })
	ownMessages := lo.Filter(history, func(message api.Message, _ int) bool { return slices.Contains(composedTexts, message.Text) })
	require.Equal(t, composedTexts, listTexts(ownMessages))
	require.ElementsMatch(t, ownMessages, device.acknowledged)
}
