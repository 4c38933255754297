export { HouseRulesScreen as default } from '@/features/account/HouseRulesScreen';
