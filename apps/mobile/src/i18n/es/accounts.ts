import type * as english from '../en/accounts';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  welcome: {
    headline: 'Alquila con gente de confianza',
    subline:
      'Encuentra vivienda, solicítala y firma en un solo lugar. Cada arrendador y agente está verificado y tiene licencia.',
    welcomeBack: 'Hola de nuevo',
    sendCode: 'Enviarme un código',
    usePassword: 'Usar contraseña',
    useCode: 'Usar un código por correo',
    signIn: 'Iniciar sesión',
    resetPassword: '¿Necesitas otra contraseña?',
  },
  email: 'Correo',
  emailInvalid: 'Escribe un correo como nombre@example.com',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  newPassword: 'Nueva contraseña',
  newPasswordHint: 'Al menos 8 caracteres. Se cerrará la sesión en tus otros dispositivos.',
  code: {
    title: 'Revisa tu correo',
    sent: 'Enviamos un código de 6 dígitos a {{email}}. Es válido durante 10 minutos.',
    label: 'Código',
    invalid: 'Escribe los 6 dígitos del correo',
    resend: 'Enviar otro código',
    resent: 'Enviamos un código nuevo.',
  },
  registration: {
    title: '¿Qué te trae por aquí?',
    role: 'Tipo de cuenta',
    renter: 'Inquilino',
    renterHint: 'Busco vivienda.',
    professional: 'Profesional',
    professionalHint: 'Soy arrendador o agente con licencia.',
    name: 'Nombre completo',
    submit: 'Crear cuenta',
  },
  menu: {
    settings: 'Ajustes',
    security: 'Seguridad y privacidad',
    verification: 'Verificación',
    notifications: 'Notificaciones',
  },
  language: {
    title: 'Idioma',
    device: 'El del teléfono',
    hint: 'Los correos y las notificaciones llegan en el mismo idioma.',
  },
  changePassword: {
    title: 'Nueva contraseña',
    message: 'Para confirmar que eres tú, primero te enviaremos un código por correo.',
    submit: 'Guardar contraseña',
  },
  devices: {
    title: 'Tus dispositivos',
    message: 'Cierra la sesión en los dispositivos que no reconozcas o ya no tengas.',
    current: 'Este teléfono',
    lastUsed: 'Último uso: {{date}}',
    signOut: 'Cerrar sesión en {{name}}',
    question: {
      title: '¿Cerrar sesión en {{name}}?',
      message: 'Tus datos se borrarán de él la próxima vez que se conecte.',
      confirmLabel: 'Cerrar sesión',
    },
  },
  signInUnavailable: 'No se puede iniciar sesión ahora',
  signOut: {
    confirmLabel: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus datos se borrarán de este teléfono.',
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  ACCOUNT_SUSPENDED: 'Esta cuenta está suspendida. Escribe a soporte si crees que es un error.',
  CODE_INVALID: 'El código es incorrecto o venció. Tras 5 intentos fallidos necesitas uno nuevo.',
  CODE_LIMIT_REACHED: 'Puedes pedir 5 códigos cada 15 minutos. Inténtalo un poco más tarde.',
  CREDENTIALS_INVALID: 'El correo y la contraseña no coinciden.',
  PASSWORD_LIMIT_REACHED: 'Van 10 contraseñas incorrectas. Espera 15 minutos o usa un código por correo.',
  PASSWORD_TOO_COMMON: 'Esa contraseña es muy común. Elige una más difícil de adivinar.',
  REFRESH_TOKEN_INVALID: 'La sesión expiró',
  REGISTRATION_REQUIRED: 'Elige un tipo de cuenta para terminar el registro.',
};
