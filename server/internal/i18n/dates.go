package i18n

import (
	"sync"
	"time"
	_ "time/tzdata" // The static binary must not depend on the host's zone files.
)

var locationCache sync.Map

// IsTimeZone reports whether name is an IANA time zone.
func IsTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}

// GetLocation returns the location of a stored time zone, or UTC when the name is unknown.
func GetLocation(timeZone string) *time.Location {
	if location, ok := locationCache.Load(timeZone); ok {
		return location.(*time.Location)
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.UTC
	}
	locationCache.Store(timeZone, location)
	return location
}

// FormatDate returns a date such as "12 Jan 2027" or "12.01.2027".
func FormatDate(locale string, instant time.Time, timeZone string) string {
	return instant.In(GetLocation(timeZone)).Format(Translate(locale, "format.date", nil))
}

// FormatTime returns a time of day such as "09:00".
func FormatTime(instant time.Time, timeZone string) string {
	return instant.In(GetLocation(timeZone)).Format("15:04")
}

// FormatDateTime returns a weekday, date and time such as "Tue, 12 Jan 2027, 09:00".
func FormatDateTime(locale string, instant time.Time, timeZone string) string {
	weekday := Translate(locale, "weekday."+instant.In(GetLocation(timeZone)).Weekday().String(), nil)
	return weekday + ", " + FormatDate(locale, instant, timeZone) + ", " + FormatTime(instant, timeZone)
}
