export { CodeScreen as default } from '../../features/accounts/code-screen';
