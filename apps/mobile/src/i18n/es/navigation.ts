import type * as english from '../en/navigation';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  tabs: {
    matches: 'Para ti',
    applications: 'Solicitudes',
    messages: 'Mensajes',
    home: 'Hogar',
    profile: 'Perfil',
    dashboard: 'Resumen',
    listings: 'Anuncios',
    tenancies: 'Alquileres',
    account: 'Cuenta',
    queue: 'Pendientes',
    professionals: 'Profesionales',
  },
  tabWithBadge: '{{title}}, {{badgeCount}} sin ver',
  firstSync: {
    title: 'Preparando este teléfono',
    message: 'Estamos copiando tus datos aquí para que puedas abrirlos sin conexión.',
  },
  startupError: {
    title: 'La app no pudo iniciarse',
    message: 'Comprueba que tu teléfono tenga espacio libre.',
  },
  crash: { title: 'Algo salió mal', message: 'Todo lo que guardaste está a salvo.' },
};
