package notifications

import (
	"time"

	"github.com/samber/lo"

	"foyer/internal/db"
	"foyer/internal/i18n"
)

// Times in this layout compare correctly as strings.
const timeOfDayLayout = "15:04"

// findQuietHoursEnd reports whether now is within the quiet hours of settings, and returns their
// end in UTC.
func findQuietHoursEnd(settings db.EffectiveNotificationSetting, timeZone string, now time.Time) (time.Time, bool) {
	localNow := now.In(i18n.GetLocation(timeZone))
	timeOfDay := localNow.Format(timeOfDayLayout)
	hasStarted, isBeforeEnd := timeOfDay >= settings.QuietHoursStart, timeOfDay < settings.QuietHoursEnd
	isQuiet := hasStarted && isBeforeEnd
	if spansMidnight := settings.QuietHoursStart > settings.QuietHoursEnd; spansMidnight {
		isQuiet = hasStarted || isBeforeEnd
	}
	if !settings.QuietHoursEnabled || !isQuiet {
		return time.Time{}, false
	}

	year, month, day := localNow.Date()
	if !isBeforeEnd {
		day++
	}
	hour, minute, _ := lo.Must(time.Parse(timeOfDayLayout, settings.QuietHoursEnd)).Clock()
	end := time.Date(year, month, day, hour, minute, 0, 0, localNow.Location())
	// An end time that a daylight saving change skips or repeats can resolve to the past.
	return end.UTC(), end.After(now)
}
