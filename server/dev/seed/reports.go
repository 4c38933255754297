package seed

import "context"

func (s *seeder) createReports(context.Context) {}
