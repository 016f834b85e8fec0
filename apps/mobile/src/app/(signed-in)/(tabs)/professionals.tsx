export { ProfessionalsScreen as default } from '../../../features/moderation/professionals-screen';
