package seed

import "context"

func (s *seeder) createBuildingDetails(context.Context) {}
