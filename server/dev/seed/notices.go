package seed

import "context"

func (s *seeder) createNotices(context.Context) {}
