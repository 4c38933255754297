package seed

import "context"

func (s *seeder) createDeletionRequests(context.Context) {}
