import type { Language } from '@rental/domain/accounts';

const english = {
  title: 'Lease',
  signatures: 'Signatures',
  parties: { renter: 'Renter', owner: 'Landlord' },
  certificate: 'Signing certificate',
  leaseId: 'Lease ID',
  address: 'Home',
  textHash: 'SHA-256 of the text',
  name: 'Name',
  signedAs: 'Signed as',
  email: 'Email',
  signInMethod: 'Sign-in method',
  signInMethods: { code: 'One-time code sent by email', password: 'Email and password' },
  ipAddress: 'IP address',
  consentedAt: 'Agreed to electronic records',
  sentAt: 'Sent',
  firstViewedAt: 'First viewed',
  signedAt: 'Signed',
  note: "Both parties signed this text in Rental Companion with a simple electronic signature. Times are the server's, shown in each signer's time zone. The operator's seal on this file reveals any later change to it.",
};

type LeaseTexts = typeof english;

const german: LeaseTexts = {
  title: 'Mietvertrag',
  signatures: 'Unterschriften',
  parties: { renter: 'Mietpartei', owner: 'Vermieter' },
  certificate: 'Unterschriftsnachweis',
  leaseId: 'Vertrags-ID',
  address: 'Wohnung',
  textHash: 'SHA-256 des Textes',
  name: 'Name',
  signedAs: 'Unterschrieben als',
  email: 'E-Mail',
  signInMethod: 'Art der Anmeldung',
  signInMethods: { code: 'Einmalcode per E-Mail', password: 'E-Mail und Passwort' },
  ipAddress: 'IP-Adresse',
  consentedAt: 'Elektronischen Dokumenten zugestimmt',
  sentAt: 'Gesendet',
  firstViewedAt: 'Zuerst angesehen',
  signedAt: 'Unterschrieben',
  note: 'Beide Parteien haben diesen Text in Rental Companion mit einer einfachen elektronischen Signatur unterschrieben. Die Zeiten stammen vom Server und stehen in der Zeitzone der jeweiligen Person. Das Siegel des Betreibers macht jede spätere Änderung dieser Datei erkennbar.',
};

const spanish: LeaseTexts = {
  title: 'Contrato de alquiler',
  signatures: 'Firmas',
  parties: { renter: 'Inquilino', owner: 'Arrendador' },
  certificate: 'Certificado de firma',
  leaseId: 'ID del contrato',
  address: 'Vivienda',
  textHash: 'SHA-256 del texto',
  name: 'Nombre',
  signedAs: 'Firmó como',
  email: 'Correo',
  signInMethod: 'Método de acceso',
  signInMethods: { code: 'Código de un solo uso enviado por correo', password: 'Correo y contraseña' },
  ipAddress: 'Dirección IP',
  consentedAt: 'Aceptó documentos electrónicos',
  sentAt: 'Enviado',
  firstViewedAt: 'Visto por primera vez',
  signedAt: 'Firmado',
  note: 'Ambas partes firmaron este texto en Rental Companion con una firma electrónica simple. Las horas son las del servidor, en la zona horaria de cada firmante. El sello del operador revela cualquier cambio posterior en este archivo.',
};

export const leaseTexts: Record<Language, LeaseTexts> = { en: english, de: german, es: spanish };
