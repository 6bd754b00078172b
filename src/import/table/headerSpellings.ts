import type { ColumnField } from '../../domain/columnTargets';

/**
 * The accepted headers of each field, the best first, separated by commas. A
 * field's own name is always accepted, and case, spaces and punctuation are
 * ignored.
 */
export type HeaderSpellings = Partial<Record<ColumnField, string>>;

export const COMMON_SPELLINGS: HeaderSpellings = {
  name: 'Software Name, Product Name, App Name, Item Name, Title, Name, App, Application, Application Name, Product, Software, Program, License Name',
  key1: 'Key 1, License Key 1, License Key, Licence Key, license key(reg_code), Key, Serial Number, Serial, Serial No, Serial Key, Product Key, License Code, Licence Code, License Number, Registration Code, Activation Code, Activation Key, License, Licence',
  key2: 'License Key 2, Serial 2, Serial Number 2',
  key3: 'License Key 3, Serial 3, Serial Number 3',
  key4: 'License Key 4, Serial 4, Serial Number 4',
  vendor: 'Publisher, publisher(publisher_name), Manufacturer, Developer',
  version: 'version(product_version), App Version',
  category: 'Category Name, Folder, Group, Tags, Bundle, Bundle Name',
  purchaseDate:
    'purchase date(order_date), Purchased, Purchased On, Date Purchased, Date of Purchase, Order Date',
  price:
    'Purchase Cost, Purchase Price, Order Total, order total(order_total), Total, Cost, Amount, Retail Price, retail price(retail_price)',
  licenseType: 'Licence Type, Type',
  billingPeriod: 'Payment Cycle, Billing Cycle, Billing',
  expiryDate:
    'Expiration, Expiration Date, Expiry, Expires, Expires On, Valid Until, Next Payment, Renewal Date',
  autoRenews: 'Auto Renew, Auto Renewal',
  updateMode: 'Updates, Updates Included',
  licenseeName:
    'Licensed To, licensed to(reg_name), Licensed To Name, Registered To, Registered Name, Licensee',
  licenseeEmail:
    'Licensed To Email, Registered To Email, Registered Email, registered email(reg_email), License Email',
  orderNumber: 'order number(order_number), Order No, Order ID',
  websiteUrl:
    'website(publisher_website), Website, URL, Download Page, download page(download_link), Homepage',
  notes: 'Note, Comments, Comment',
};

/** Headers of spreadsheets in the app's other languages. */
export const TRANSLATED_SPELLINGS: HeaderSpellings = {
  name: 'Programm, Produkt, Nom, Logiciel, Nombre, Nome, Naam, Navn, Namn, Ad, Название, 名称',
  key1: 'Lizenzschlüssel, Schlüssel, Seriennummer, Clé de licence, Clé, Clave de licencia, Clave, Chiave di licenza, Chiave, Licentiesleutel, Chave de licença, Chave, Licensnøgle, Licensnyckel, Lisensnøkkel, Lisans anahtarı, Лицензионный ключ, Ключ, 许可证密钥, 序列号',
  vendor:
    'Hersteller, Éditeur, Fabricante, Produttore, Uitgever, Producent, Tillverkare, Produsent, Üretici, Производитель, 厂商',
  version: 'Versione, Versie, Versão, Versjon, Sürüm, Версия, 版本',
  category: 'Kategorie, Catégorie, Categoría, Kategori, Категория, 分类',
  purchaseDate:
    "Kaufdatum, Date d'achat, Fecha de compra, Data di acquisto, Aankoopdatum, Data de compra, Købsdato, Inköpsdatum, Kjøpsdato, Satın alma tarihi, Дата покупки, 购买日期",
  price: 'Preis, Prix, Precio, Prezzo, Prijs, Preço, Pris, Fiyat, Цена, 价格',
  currency: 'Währung, Devise, Moneda, Valuta, Moeda, Para birimi, Валюта, 货币',
  expiryDate:
    "Ablaufdatum, Date d'expiration, Fecha de vencimiento, Data di scadenza, Vervaldatum, Data de validade, Udløbsdato, Utgångsdatum, Utløpsdato, Bitiş tarihi, Срок действия, 到期日期",
  notes:
    'Notizen, Notas, Notities, Noter, Anteckningar, Notater, Notlar, Заметки, 备注',
};
