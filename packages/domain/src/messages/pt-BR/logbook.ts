import type { logbook as english } from '../en/logbook';

export const logbook: typeof english = {
  entry_too_old: 'Informe uma data de {{year}} em diante.',
  entry_in_future: 'Essa data está no futuro.',
  mileage_range_miles: 'A quilometragem deve estar entre 0 e {{max, number}} mi.',
  logbook_full: 'Um diário comporta no máximo {{max, number}} registros seus.',

  import_empty: 'O arquivo não tem linhas para importar.',
  import_not_csv: 'Este arquivo não é CSV. Na sua planilha, salve-o como CSV primeiro.',
  import_no_services: 'Este arquivo do Drivvo não tem a seção Serviço.',
  import_too_long: 'O arquivo tem mais de {{max, number}} linhas. Divida-o e importe cada parte.',
  import_too_wide: 'A linha {{line}} tem mais de {{max}} colunas.',
  import_broken_quotes: 'A linha {{line}} tem aspas que não foram fechadas corretamente.',
  import_stray_quotes:
    'Aspas juntam as linhas {{line}} a {{last}} em uma só. Escreva por extenso o que as aspas de repetição ou de polegadas significam.',
  import_no_such_column: 'O arquivo não tem a coluna {{column}}.',
  import_incomplete:
    'Nada foi importado. O arquivo tem perguntas em aberto ou linhas com problemas.',

  import_ask_encoding:
    'O arquivo não está em UTF-8, então os acentos e símbolos ainda não podem ser lidos. Onde ele foi salvo?',
  import_ask_columns: 'Os cabeçalhos não dizem o que há em cada coluna. Escolha as colunas.',
  import_ask_dateOrder: 'Nas datas, o que vem primeiro: o dia ou o mês?',
  import_ask_yearFirst: 'Nas datas, o que vem primeiro: o dia, o mês ou o ano?',
  import_ask_decimalMark: 'Nos valores, o separador decimal é ponto ou vírgula?',
  import_ask_distanceUnit: 'As leituras estão em quilômetros ou em milhas?',

  import_extra_cells:
    'Esta linha tem mais células do que cabeçalhos. Dê um cabeçalho a cada coluna ou ponha entre aspas o valor que contém o separador.',
  import_bad_date: 'Esta data não existe. Escreva-a como 2024-03-31.',
  import_bad_number: 'Isto não é um número igual ou maior que zero.',
  import_bad_currency: 'Moeda desconhecida. Use um código de três letras, como BRL.',
  import_short_mileage: 'Esta leitura parece estar em milhares. Escreva-a por inteiro, como 12300.',
  import_unclear_mileage:
    'Outras leituras usam este sinal para decimais. Escreva as leituras sem separadores.',
};
