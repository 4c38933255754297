package seed

import "context"

func (s *seeder) markOldNotificationsRead(context.Context) {}
